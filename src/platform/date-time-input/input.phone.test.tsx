import { DateTimePickerAndroid, settledOn } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { british } from '@test/time';
import { DateTimeInput } from '.';

const look = { box: {}, text: {}, accent: 'teal', isDark: false };

/** Opens the picker, turns it to a UTC time, and gives the value that the form is left with. */
async function pick(wanted: string, props: object) {
  const onChange = jest.fn();
  await render(<DateTimeInput label="When" formats={british} look={look} onChange={onChange} {...props} />);
  await fireEvent.press(screen.getByRole('button'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('date-time-wheel').props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, settledOn(new Date(`${wanted}Z`), picker)));
  return onChange.mock.lastCall[0];
}

test('a date of birth before 1970 can be picked', async () => {
  const field = { mode: 'date', value: '1990-01-01', max: '2026-03-02' };
  expect(await pick('1948-07-05T12:00', field)).toBe('1948-07-05');
});

test('the latest date can be picked, and nothing after it', async () => {
  const field = { mode: 'date', value: '2026-03-01', max: '2026-03-02' };
  expect(await pick('2026-03-09T12:00', field)).toBe('2026-03-02');
});

test('bounds that cross do not break the form', async () => {
  const field = { mode: 'date', value: '2026-03-01', min: '2026-03-05', max: '2026-03-02' };
  expect(await pick('2026-03-03T12:00', field)).toBe('2026-03-03');
});

test('a time is kept as it was picked', async () => {
  expect(await pick('2000-01-01T00:05', { mode: 'time', value: '20:00' })).toBe('00:05');
});
