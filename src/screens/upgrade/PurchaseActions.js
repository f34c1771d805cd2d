import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrice } from './usePrice';

const BANNER_PROPS_BY_ERROR_CODE = {
  billingCancelled: { tone: 'neutral' },
  billingUnreachable: { tone: 'warning', icon: 'cloud-offline-outline' },
};
const ERROR_BANNER_PROPS = { tone: 'warning', icon: 'alert-circle-outline' };

function PurchaseNotice({ error, isNotFound }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const message = isNotFound ? t('restorePurchase.notFound') : formatError(error);
  useAnnouncement(message);

  if (!message) return null;
  if (isNotFound) return <Banner tone="neutral" message={message} />;
  return <Banner {...(BANNER_PROPS_BY_ERROR_CODE[error.code] ?? ERROR_BANNER_PROPS)} message={message} />;
}

/** The last failure, the terms, and the Buy and Restore buttons. `purchase` is the result of `usePurchase`. */
export default function PurchaseActions({ purchase }) {
  const { t } = useTranslation();
  const { price, error: priceError, retry } = usePrice();
  const isBuying = purchase.runningRequest === 'buy';
  const isRestoring = purchase.runningRequest === 'restore';

  function retryPrice() {
    purchase.clearResult();
    retry();
  }

  function getMainButtonProps() {
    if (priceError) return { label: t('common.retry'), icon: 'refresh-outline', onPress: retryPrice };
    if (!price) return { label: t('upgrade.loadingPrice'), isBusy: true };
    if (isBuying) return { label: t('upgrade.buying'), isBusy: true };
    return { label: t('upgrade.buy', { price }), onPress: purchase.buy };
  }

  return (
    <>
      <PurchaseNotice error={purchase.error ?? priceError} isNotFound={purchase.outcome === 'notFound'} />
      <AppText variant="caption" color="foreground-muted" className="py-1 text-center">
        {t('upgrade.terms')}
      </AppText>
      <Button {...getMainButtonProps()} isDisabled={isRestoring} />
      <Button
        isSmall
        variant="plain"
        label={t(isRestoring ? 'restorePurchase.running' : 'restorePurchase.action')}
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={purchase.restore}
      />
    </>
  );
}
