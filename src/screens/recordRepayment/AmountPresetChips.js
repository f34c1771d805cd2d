import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { getRepaymentPresets } from '../../domain/entries';
import { useFormatters } from '../../hooks/useFormatters';

export default function AmountPresetChips({ entry, selectedMinor, onSelect }) {
  const { t } = useTranslation();
  const { formatAmountNumber } = useFormatters();
  return (
    <ChipRow>
      {getRepaymentPresets(entry).map(({ preset, amountMinor }) => (
        <Chip
          key={preset}
          label={t(`repayment.preset.${preset}`, { amount: formatAmountNumber(amountMinor, entry.currency) })}
          isSelected={amountMinor === selectedMinor}
          onPress={() => onSelect(amountMinor)}
        />
      ))}
    </ChipRow>
  );
}
