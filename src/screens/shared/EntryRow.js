import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import { TONES } from '../../components/tones';
import { useCompactLayout } from '../../components/useCompactLayout';
import { hasCustomTitle } from '../../domain/entries';
import { useFormatters } from '../../hooks/useFormatters';
import { useEntryText } from './useEntryText';

export const ICONS_BY_ENTRY_KIND = { money: 'cash-outline', item: 'cube-outline' };

// The left part of a line truncates down to its flex basis. Below that, the right part wraps, so an amount is never cut.
const LINE_CLASS = 'flex-row flex-wrap items-center gap-x-2 gap-y-0.5';

function useRowText(entry, { showsPerson, isAmountHidden }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getPersonName, getStatus, getSubject, getTitle } = useEntryText();
  const isMoney = entry.kind === 'money';
  const hidesAmount = isMoney && isAmountHidden;
  const name = getPersonName(entry);
  const title = isMoney && hasCustomTitle(entry) ? entry.title : null;
  // A completed row has room for one date, that of its completion.
  const date = entry.status === 'open' ? formatDate(entry.lentOn) : null;
  const subject = getSubject(entry);
  const status = getStatus(entry);
  const spokenStatus = entry.status === 'open' ? getStatus(entry, { isStandalone: true }) : status;

  const sentence = t('entry.rowLabel', {
    context: entry.direction,
    name,
    subject: hidesAmount ? t('entry.hiddenAmountLabel') : subject,
  });
  const value = hidesAmount ? t('entry.hiddenAmount') : subject;
  const commonText = {
    accessibilityLabel: [sentence, title, spokenStatus.label].filter(Boolean).join(', '),
    direction: t(`entry.direction.${entry.direction}`),
    status,
  };
  if (!showsPerson) return { ...commonText, heading: getTitle(entry), value: isMoney ? value : null, caption: date };
  return { ...commonText, heading: name, value, caption: title ?? (date && t('entry.since', { date })) };
}

/** An open or completed entry in a list. Without `showsPerson`, the title leads. Other props go to the Pressable. */
export default function EntryRow({ entry, showsPerson = true, isAmountHidden = false, ...pressableProps }) {
  const isCompact = useCompactLayout();
  const text = useRowText(entry, { showsPerson, isAmountHidden });
  const { accessibilityLabel, heading, value, direction, caption, status } = text;
  const isOpen = entry.status === 'open';
  const isMoney = entry.kind === 'money';
  const repaidFraction = isMoney && isOpen ? 1 - entry.remainingMinor / entry.amountMinor : 0;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      className="overflow-hidden rounded-row border border-border bg-surface py-3 pl-3.5 pr-3 active:bg-surface-raised"
      {...pressableProps}
    >
      {isOpen && <View className={`absolute inset-y-0 left-0 w-[3px] ${TONES[entry.direction].fillClass}`} />}
      <View className="flex-row items-center gap-3">
        {!isCompact && (
          <IconTile icon={isOpen ? ICONS_BY_ENTRY_KIND[entry.kind] : 'checkmark'} tone={entry.direction} />
        )}
        <View className="flex-1 gap-1">
          <View className={LINE_CLASS}>
            <AppText
              variant="rowTitle"
              numberOfLines={1}
              className={`grow text-left ${isCompact ? 'basis-full' : 'basis-[72px]'}`}
            >
              {heading}
            </AppText>
            {value && (
              <AppText variant="rowTitle" numberOfLines={isMoney ? undefined : 1} className="max-w-full">
                {value}
              </AppText>
            )}
          </View>
          <View className={LINE_CLASS}>
            <View
              className={`grow flex-row items-center gap-1.5 overflow-hidden ${isCompact ? 'basis-full' : 'basis-[104px]'}`}
            >
              <Badge label={direction} tone={entry.direction} />
              <AppText variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
                {caption}
              </AppText>
            </View>
            <AppText variant="caption" color={TONES[status.tone].color} className="max-w-full">
              {status.label}
            </AppText>
          </View>
        </View>
      </View>
      {repaidFraction > 0 && (
        <View className="-mb-1 mt-2.5">
          <ProgressBar fraction={repaidFraction} tone={entry.direction} height={3} />
        </View>
      )}
    </Pressable>
  );
}
