import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import SummaryCard from '../../components/SummaryCard';
import { useCompactLayout } from '../../components/useCompactLayout';
import { FREE_TIER_LIMITS } from '../../constants/limits';
import { useFormatters } from '../../hooks/useFormatters';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getUsage } from '../../services/freeTier';
import { useLedgerStore } from '../../store/ledgerStore';

const LIMIT_NAMES = Object.keys(FREE_TIER_LIMITS);

/** `usedCount` is undefined until the usage has loaded; the meter keeps its height meanwhile. */
function UsageMeter({ limitName, usedCount }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const name = t(`plan.${limitName}`);
  const limit = FREE_TIER_LIMITS[limitName];
  const values = { name, limit: formatInteger(limit), used: usedCount === undefined ? '–' : formatInteger(usedCount) };
  return (
    <View accessible aria-label={t('plan.usageLabel', values)} className="grow justify-between gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" color="foreground-muted">
          {name}
        </AppText>
        <AppText variant="captionStrong">{t('plan.usage', values)}</AppText>
      </View>
      <ProgressBar fraction={(usedCount ?? 0) / limit} />
    </View>
  );
}

function FreePlanCard({ onOpenUpgrade }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { data: usage = {} } = useLedgerQuery(getUsage);
  const isOverLimit = LIMIT_NAMES.some((name) => usage[name] > FREE_TIER_LIMITS[name]);
  const upgradeButton = <Button isSmall label={t('plan.upgrade')} onPress={onOpenUpgrade} />;
  return (
    <SummaryCard className="gap-3.5 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="infinite-outline" />
        <AppText variant="rowTitle" className="flex-1">
          {t('plan.free')}
        </AppText>
        {!isCompact && upgradeButton}
      </View>
      <View className={`gap-4 ${isCompact ? 'flex-col' : 'flex-row'}`}>
        {LIMIT_NAMES.map((name) => (
          <UsageMeter key={name} limitName={name} usedCount={usage[name]} />
        ))}
      </View>
      {isOverLimit && (
        <AppText variant="caption" color="foreground-muted">
          {t('plan.overLimit')}
        </AppText>
      )}
      {isCompact && upgradeButton}
    </SummaryCard>
  );
}

function ProPlanCard({ onOpenUpgrade }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={[t('plan.pro'), t('plan.active'), t('plan.proDetail')].join(', ')}
      onPress={onOpenUpgrade}
      className="active:opacity-70"
    >
      <SummaryCard className="flex-row items-center gap-3 p-4">
        <IconTile icon="infinite-outline" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="rowTitle">{t('plan.pro')}</AppText>
            <Badge tone="lent" label={t('plan.active')} />
          </View>
          <AppText variant="caption" color="foreground-muted">
            {t('plan.proDetail')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="foreground-muted" />
      </SummaryCard>
    </Pressable>
  );
}

export default function PlanCard() {
  const navigation = useNavigation();
  const isPro = useLedgerStore((state) => state.settings.isPro);
  const openUpgrade = () => navigation.navigate('Upgrade');
  return isPro ? <ProPlanCard onOpenUpgrade={openUpgrade} /> : <FreePlanCard onOpenUpgrade={openUpgrade} />;
}
