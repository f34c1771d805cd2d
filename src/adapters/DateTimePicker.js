import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { useColors } from '../components/useColors';

// The picker works in UTC, so a calendar date or time of day never passes through the device's time zone.
function toDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromDate(mode, date) {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function getLimitProps({ minimumDate, maximumDate }) {
  return {
    minimumDate: minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined,
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
  };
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
          timeZoneName="UTC"
          accentColor={colors['primary-text']}
          value={toDate(mode, selectedValue)}
          onValueChange={(_event, date) => setSelectedValue(fromDate(mode, date))}
          {...getLimitProps(limits)}
        />
      </View>
    </Sheet>
  );
}

// On Android the picker is a system dialog that opens again whenever a callback changes identity.
function AndroidPicker({ mode, value, locale, onClose, ...limits }) {
  const handleValueChange = useLatestCallback((_event, selectedDate) => onClose(fromDate(mode, selectedDate)));
  const handleDismiss = useLatestCallback(() => onClose(null));
  return (
    <NativePicker
      mode={mode}
      timeZoneName="UTC"
      is24Hour={locale.uses24HourClock ?? undefined}
      value={toDate(mode, value)}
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
export default function DateTimePicker(props) {
  return Platform.OS === 'ios' ? <IosPicker {...props} /> : <AndroidPicker {...props} />;
}
