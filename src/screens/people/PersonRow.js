import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useCompactLayout } from '../../components/useCompactLayout';
import { getItemBalances, getNetDirection } from '../../domain/personSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { TONES_BY_NET_DIRECTION, usePersonText } from '../shared/usePersonText';

// An amount of more characters than this leaves too little of the line for the name, so it moves below it.
const MAX_INLINE_VALUE_LENGTH = 14;

/** Returns one `{ key, tone, value, spokenValue, caption }` per currency and per direction that has items. */
function useBalanceLines(person, isAmountHidden) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (!person.openCount) return [];

  const moneyLines = person.balances.map(({ currency, netMinor }) => {
    const direction = getNetDirection(netMinor);
    const amount = formatAmount(Math.abs(netMinor), currency);
    return {
      key: currency,
      tone: TONES_BY_NET_DIRECTION[direction],
      value: isAmountHidden ? t('entry.hiddenAmount') : amount,
      spokenValue: isAmountHidden ? t('entry.hiddenAmountLabel') : amount,
      caption: t(`balance.caption.${direction}`),
    };
  });
  const itemLines = getItemBalances(person).map(({ direction, count }) => {
    const value = t('entry.itemCount', { count });
    const caption = t(`balance.itemCaption.${direction}`, { name: person.name });
    return { key: direction, tone: direction, value, spokenValue: value, caption };
  });
  return [...moneyLines, ...itemLines];
}

function useCountTexts({ openCount, overdueCount, dueTodayCount, completedCount }) {
  const { t } = useTranslation();
  const { getCompletedCountText } = usePersonText();
  if (completedCount === 0) return [t('people.noEntries')];
  if (!openCount) return [t('people.completedCount', { countText: getCompletedCountText(completedCount) })];

  const openText = t('people.openCount', { count: openCount });
  if (overdueCount > 0) return [openText, t('people.overdueCount', { count: overdueCount })];
  return dueTodayCount > 0 ? [openText, t('people.dueToday')] : [openText];
}

function BalanceLines({ lines, isStacked }) {
  return (
    <View className={`gap-1.5 ${isStacked ? '' : 'max-w-[62%]'}`}>
      {lines.map(({ key, tone, value, caption }) => (
        <View key={key} className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end gap-0.5'}>
          <AppText variant="rowTitle" color={TONES[tone].color} className="shrink">
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
            className={isStacked ? 'max-w-full' : 'max-w-[110px]'}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One of the `openPeople` or `settledPeople` of `getPeopleList`. */
export default function PersonRow({ person, isAmountHidden, onPress }) {
  const isCompact = useCompactLayout();
  const lines = useBalanceLines(person, isAmountHidden);
  const countTexts = useCountTexts(person);
  const isStacked = isCompact || lines.some(({ value }) => value.length > MAX_INLINE_VALUE_LENGTH);
  const spokenLines = lines.map(({ spokenValue, caption }) => `${spokenValue} ${caption}`);

  return (
    <Pressable
      role="button"
      aria-label={[person.name, ...spokenLines, ...countTexts].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-row border border-border bg-surface px-3.5 py-3 active:bg-surface-raised"
    >
      {!isCompact && <Avatar name={person.name} tone={lines[0]?.tone} />}
      <View className={`flex-1 gap-2 ${isStacked ? '' : 'flex-row items-center'}`}>
        <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
          <AppText variant="rowTitle" numberOfLines={1} className="max-w-full self-start">
            {person.name}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {countTexts.join(' · ')}
          </AppText>
        </View>
        {lines.length > 0 && <BalanceLines lines={lines} isStacked={isStacked} />}
      </View>
      {person.completedCount > 0 && <Icon name="checkmark-circle-outline" size={22} />}
    </Pressable>
  );
}
