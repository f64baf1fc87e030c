// iOS draws a view that reports each turn of its wheel; Android opens a dialog that reports once.
import { View } from 'react-native';

function check({ minimumDate, maximumDate }) {
  if (minimumDate > maximumDate) throw new Error('DateTimePicker: minimumDate is after maximumDate.');
}

/** The date that a picker settles on. With a latest date and no earliest, Android's stops at 1970. */
export function settledOn(wanted: Date, { minimumDate, maximumDate }) {
  const earliest = minimumDate ?? (maximumDate ? 0 : -Infinity);
  return new Date(Math.min(Math.max(+wanted, earliest), maximumDate ?? Infinity));
}

export const DateTimePickerAndroid = { open: jest.fn(check) };

export default function DateTimePicker(props) {
  check(props);
  return <View testID="date-time-wheel" {...props} />;
}
