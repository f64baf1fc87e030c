import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

let time = 0;

test.each([
  ['another button at the same place, at once', 'Other', 5, 200, 1],
  ['the same switch, at once', 'Switch', 0, 200, 1],
  ['the same button, as when stepping through days', 'First', 0, 200, 2],
  ['another button after a moment', 'Other', 5, 500, 2],
  ['another button somewhere else', 'Other', 60, 200, 2],
])('a tap, and then one on %s', async (_name, second, moved, waited, counted) => {
  const onPress = jest.fn();
  await render(
    <>
      <Tappable aria-label="First" onPress={onPress} />
      <Tappable aria-label="Other" onPress={onPress} />
      <Tappable aria-label="Switch" role="switch" onPress={onPress} />
    </>,
  );
  const tap = (label: string, pageX: number, after: number) =>
    fireEvent.press(screen.getByLabelText(label), {
      nativeEvent: { pageX, pageY: 300, timestamp: (time += after) },
    });
  await tap(second === 'Switch' ? 'Switch' : 'First', 100, 10_000);
  await tap(second, 100 + moved, waited);
  expect(onPress).toHaveBeenCalledTimes(counted);
});
