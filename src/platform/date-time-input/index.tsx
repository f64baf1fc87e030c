import DateTimePicker, {
  DateTimePickerAndroid,
  type BaseProps,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text, View } from 'react-native';
import { wallClockAt } from '@/core/time';
import { deviceZone } from '../locale';
import type { DateTimeInputProps } from './contract';

type PickerOptions = BaseProps & Pick<DateTimeInputProps, 'mode'>;

// The picker works in UTC, so that no zone or clock change can shift the date or time that was picked.
const atNoon = (date: string): Date => new Date(`${date}T12:00:00Z`);
const atTime = (time: string): Date => new Date(`2000-01-01T${time}:00Z`);
/** Given only a latest date, Android's picker would refuse everything before 1970, such as a date of birth. */
const EARLIEST = '1900-01-01';

function boundsOf(min = EARLIEST, max?: string): Pick<BaseProps, 'minimumDate' | 'maximumDate'> {
  // The library throws on bounds that cross. The form's own check says what is wrong.
  if (max && min > max) return {};
  return {
    minimumDate: new Date(`${min}T00:00:00Z`),
    maximumDate: max ? new Date(`${max}T23:59:59Z`) : undefined,
  };
}

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  formats,
  look,
}: DateTimeInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const shown =
    value === null ? `Choose a ${mode}` : mode === 'date' ? formats.fullDate(value) : formats.time(value);

  const pickerAt = (start: string): PickerOptions => ({
    mode,
    value: mode === 'date' ? atNoon(start) : atTime(start),
    timeZoneName: 'UTC',
    ...(mode === 'date' && boundsOf(min, max)),
    onValueChange: (_: unknown, picked: Date) => onChange(wallClockAt(picked.getTime(), 'UTC')[mode]),
  });

  function open(): void {
    Keyboard.dismiss();
    const now = wallClockAt(Date.now(), deviceZone())[mode];
    const start = value ?? (min && now < min ? min : max && now > max ? max : now);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerAt(start),
        is24Hour: !formats.hour12,
        firstDayOfWeek: formats.firstWeekday,
      });
      return;
    }
    // The wheel reports changes only, so what it opens on has to count as chosen.
    if (value === null) onChange(start);
    setOpen(value === null || !isOpen);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${label}, ${shown}`}
        onPress={open}
        style={({ pressed }) => [look.box, { justifyContent: 'center' }, pressed && { opacity: 0.6 }]}
      >
        <Text style={look.text}>{shown}</Text>
      </Pressable>
      {isOpen && value !== null && (
        <DateTimePicker
          {...pickerAt(value)}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={look.accent}
          themeVariant={look.isDark ? 'dark' : 'light'}
        />
      )}
    </View>
  );
}
