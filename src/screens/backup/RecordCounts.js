import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

const TYPE_PAIRS = [
  ['entry', 'person'],
  ['repayment', 'attachment'],
];

/** A two-by-two grid of `counts`, the number of records by type. */
export default function RecordCounts({ counts }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  function renderCount(type) {
    const count = counts[type];
    const label = t(`backup.counts.${type}`, { count });
    return (
      <View key={type} accessible aria-label={`${formatInteger(count)} ${label}`} className="flex-1">
        <AppText variant="title" color={count > 0 ? 'foreground' : 'foreground-muted'} maxFontSizeMultiplier={1.2}>
          {formatInteger(count)}
        </AppText>
        <AppText variant="caption" color="foreground-muted" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <View className="gap-3">
      {TYPE_PAIRS.map((types) => (
        <View key={types[0]} className="flex-row gap-3">
          {types.map(renderCount)}
        </View>
      ))}
    </View>
  );
}
