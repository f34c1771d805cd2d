import { useState } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import IconButton from '../../src/components/IconButton';
import Sheet from '../../src/components/Sheet';
import TextField from '../../src/components/TextField';
import { addCalendarDays, addCalendarMonths, isTimeOfDay } from '../../src/domain/calendarDates';
import { formatDate } from '../../src/domain/dateFormats';

function listMonthCells(firstDate) {
  const mondayOffset = (new Date(firstDate).getUTCDay() + 6) % 7;
  const dates = Array.from({ length: 42 }, (_, index) => addCalendarDays(firstDate, index - mondayOffset));
  return dates.map((date) => ({ date, isInMonth: date.slice(0, 7) === firstDate.slice(0, 7) }));
}

function Calendar({ value, minimumDate = '0000', maximumDate = '9999', locale, onClose }) {
  const [firstDate, setFirstDate] = useState(`${value.slice(0, 7)}-01`);
  return (
    <View>
      <View className="mb-2 flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setFirstDate(addCalendarMonths(firstDate, -1))}
        />
        <AppText variant="rowTitle">
          {formatDate(firstDate, { locale: locale.languageTag, style: 'monthYear' })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setFirstDate(addCalendarMonths(firstDate, 1))}
        />
      </View>
      <View className="flex-row flex-wrap">
        {listMonthCells(firstDate).map(({ date, isInMonth }) => {
          const isDisabled = date < minimumDate || date > maximumDate;
          const color = isInMonth ? 'foreground' : 'foreground-muted';
          return (
            <Pressable
              key={date}
              role="button"
              aria-label={date}
              disabled={isDisabled}
              onPress={() => onClose(date)}
              className={`h-11 w-[14.28%] items-center justify-center rounded-full active:opacity-60 ${date === value ? 'bg-primary' : ''} ${isDisabled ? 'opacity-25' : ''}`}
            >
              <AppText variant="label" color={date === value ? 'primary-foreground' : color}>
                {Number(date.slice(8))}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

function TimeForm({ value, onClose }) {
  const [text, setText] = useState(value);
  return (
    <>
      <TextField label="Time (HH:mm)" value={text} onChangeText={setText} />
      <Button label="Done" isDisabled={!isTimeOfDay(text)} onPress={() => onClose(text)} />
    </>
  );
}

/** Stands in for the platform's picker in the browser and in tests. Each day is labelled with its ISO date. */
export default function FakeDateTimePicker({ mode, title, ...props }) {
  return <Sheet title={title}>{mode === 'date' ? <Calendar {...props} /> : <TimeForm {...props} />}</Sheet>;
}
