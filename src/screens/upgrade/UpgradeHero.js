import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { FREE_TIER_LIMITS } from '../../constants/limits';
import { COLORS } from '../../constants/theme';

const ICONS_BY_STAGE = {
  offer: 'infinite-outline',
  pending: 'hourglass-outline',
  unlocked: 'checkmark',
  owned: 'infinite-outline',
};
// The emblem is the same gold in both themes.
const EMBLEM_GRADIENT = [COLORS.dark['primary-text'], COLORS.dark.primary];
const EMBLEM_GLOW = `0 4px 36px ${COLORS.dark.primary}4D`;
const SHORT_WINDOW_HEIGHT = 700;

/** The emblem, heading and message of a `stage`. `limit` is the free-tier limit that opened the screen, if any. */
export default function UpgradeHero({ stage, limit }) {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const size = isShortWindow ? 56 : 96;
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View className={`items-center ${isShortWindow ? 'gap-2 pb-4 pt-3' : 'gap-2.5 pb-6 pt-12'}`}>
      <View className={isShortWindow ? 'mb-1' : 'mb-4'} style={{ ...shape, boxShadow: EMBLEM_GLOW }}>
        <LinearGradient colors={EMBLEM_GRADIENT} style={{ ...shape, alignItems: 'center', justifyContent: 'center' }}>
          <Icon name={ICONS_BY_STAGE[stage]} size={size * 0.56} color="primary-foreground" />
        </LinearGradient>
      </View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4} className="text-center">
        {t(`upgrade.heading.${stage}`)}
      </AppText>
      <AppText color="foreground-muted" className="max-w-[310px] text-center">
        {t(`upgrade.message.${stage}`, { context: limit, ...FREE_TIER_LIMITS })}
      </AppText>
    </View>
  );
}
