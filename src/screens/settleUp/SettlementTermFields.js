import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import SegmentedControl from '../../components/SegmentedControl';
import { isOpenBothWays } from '../../domain/personSummary';
import { useFormatters } from '../../hooks/useFormatters';

const MODES = ['offset', 'lent', 'borrowed'];

/** Selects the currency, if several are open, and the mode, if money is open both ways. Either resets the amount. */
export default function SettlementTermFields({ balances, form }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { balance, limits, mode, updateFields } = form;
  return (
    <>
      {balances.length > 1 && (
        <ChipRow>
          {balances.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === balance.currency}
              onPress={() => updateFields({ currency, amountText: null })}
            />
          ))}
        </ChipRow>
      )}
      {isOpenBothWays(balance) && (
        <SegmentedControl
          label={t('settleUp.mode.label')}
          options={MODES.map((value) => ({ value, label: t(`settleUp.mode.${value}`) }))}
          value={mode}
          onChange={(value) => updateFields({ mode: value, amountText: null })}
        />
      )}
      {limits.offsetMinor > 0 && (
        <AppText variant="caption" color="foreground-muted" className="px-1">
          {t(limits.payableMinor > 0 ? 'settleUp.offsetExplanation' : 'settleUp.offsetOnlyExplanation', {
            amount: formatAmount(limits.offsetMinor, balance.currency),
          })}
        </AppText>
      )}
    </>
  );
}
