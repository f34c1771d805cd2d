import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { useColors } from '../components/useColors';
import { getWallClock } from '../domain/calendarDates';
import { encodeLocalTimestamp, resolveLocalTimestamp } from '../domain/localTimestamps';
import { clock } from './device';

// Android's dialog ends at 2100. Unbounded, the iOS year wheel reaches years that are not four digits long.
const EARLIEST_DATE = '1970-01-01';
const LATEST_DATE = '2100-12-31';

// The picker works in the device's time zone, because Android applies its limits in that zone whatever `timeZoneName`
// is. The conversions use Intl, because Hermes' `Date` keeps the previous zone after a change.
function createDate(wallClock) {
  return new Date(resolveLocalTimestamp(encodeLocalTimestamp(wallClock), clock.getTimeZone()));
}

function convertToDate(mode, value) {
  return createDate(mode === 'date' ? { date: value, time: '12:00' } : { date: '2000-01-01', time: value });
}

function convertToValue(mode, date) {
  return getWallClock(date.getTime(), clock.getTimeZone())[mode];
}

function getLimitProps({ minimumDate, maximumDate }) {
  return {
    minimumDate: createDate({ date: minimumDate, time: '00:00' }),
    maximumDate: createDate({ date: maximumDate, time: '23:59' }),
  };
}

// The iOS picker shows a `date` outside its limits as the nearest limit, and emits no change for that.
function clampDate(date, { minimumDate, maximumDate }) {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

function IosPicker({ mode, title, value, onClose, ...limits }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={() => onClose(selectedValue)} />}>
      <View className="items-center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors['primary-text']}
          value={convertToDate(mode, selectedValue)}
          onValueChange={(_event, date) => setSelectedValue(convertToValue(mode, date))}
          {...getLimitProps(limits)}
        />
      </View>
    </Sheet>
  );
}

// On Android the picker is a system dialog that opens again whenever a callback changes identity.
function AndroidPicker({ mode, value, locale, onClose, ...limits }) {
  const handleValueChange = useLatestCallback((_event, selectedDate) => onClose(convertToValue(mode, selectedDate)));
  const handleDismiss = useLatestCallback(() => onClose(null));
  return (
    <NativePicker
      mode={mode}
      is24Hour={locale.uses24HourClock ?? undefined}
      value={convertToDate(mode, value)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      {...getLimitProps(limits)}
    />
  );
}

/**
 * The platform's picker for a calendar date (`mode` 'date') or an `HH:mm` time ('time'). `onClose` receives the chosen
 * value, or null when the user cancels.
 */
export default function DateTimePicker({ value, minimumDate, maximumDate, ...props }) {
  const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
  const limits = { minimumDate: minimumDate ?? EARLIEST_DATE, maximumDate: maximumDate ?? LATEST_DATE };
  return <Picker {...props} {...limits} value={props.mode === 'date' ? clampDate(value, limits) : value} />;
}
