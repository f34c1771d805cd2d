import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import { playSaveHaptic } from '../../components/haptics';
import IconButton from '../../components/IconButton';
import ScrollScreen from '../../components/ScrollScreen';
import { useCompactLayout } from '../../components/useCompactLayout';
import { useRouteResult } from '../../hooks/useRouteResult';
import { useLedgerStore } from '../../store/ledgerStore';
import BenefitList from './BenefitList';
import PurchaseActions from './PurchaseActions';
import UpgradeHero from './UpgradeHero';
import { usePurchase } from './usePurchase';

const TALL_WINDOW_HEIGHT = 1000;

function getStage({ isPro, wasProOnMount, outcome }) {
  if (isPro) return wasProOnMount ? 'owned' : 'unlocked';
  return outcome === 'pending' ? 'pending' : 'offer';
}

/** `route.params.limit` is the free-tier limit that interrupted an action. The route's result is `isPro`. */
export default function UpgradeScreen({ route }) {
  const { t } = useTranslation();
  const { top, right } = useSafeAreaInsets();
  const isCompact = useCompactLayout();
  const isTallWindow = useWindowDimensions().height > TALL_WINDOW_HEIGHT;
  const { setResult, closeWithResult } = useRouteResult();
  const purchase = usePurchase();
  const isPro = useLedgerStore((state) => state.settings.isPro);
  const [wasProOnMount] = useState(isPro);
  const stage = getStage({ isPro, wasProOnMount, outcome: purchase.outcome });
  const closeScreen = () => closeWithResult(isPro);

  // Android back and the swipe gesture deliver the result too.
  useEffect(() => setResult(isPro), [isPro, setResult]);

  useEffect(() => {
    if (stage === 'unlocked') playSaveHaptic();
    AccessibilityInfo.announceForAccessibility(t(`upgrade.heading.${stage}`));
  }, [stage, t]);

  const actions =
    stage === 'offer' ? (
      <PurchaseActions purchase={purchase} />
    ) : (
      <Button label={t(stage === 'unlocked' ? 'upgrade.continue' : 'common.done')} onPress={closeScreen} />
    );

  // With very large text, a fixed footer would leave no room for the content, so the actions scroll with it.
  return (
    <View className="flex-1">
      <ScrollScreen footer={isCompact ? null : actions}>
        <View className={`grow ${isTallWindow ? 'justify-center' : 'justify-start'}`}>
          <UpgradeHero stage={stage} limit={route.params?.limit} />
          <BenefitList isPro={isPro} />
        </View>
        {isCompact && <View className="mt-4 gap-2">{actions}</View>}
      </ScrollScreen>
      <View className="absolute" style={{ top: top + 12, right: right + 16 }}>
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
      </View>
    </View>
  );
}
