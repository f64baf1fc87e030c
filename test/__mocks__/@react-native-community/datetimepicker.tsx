// iOS draws a view that reports each turn of its wheel; Android opens a dialog that reports once.
import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props) {
  return <View testID="date-time-wheel" {...props} />;
}
