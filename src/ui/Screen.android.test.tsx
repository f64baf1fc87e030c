import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from './Screen';
import { Scroller } from './Scroller';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

test('the system’s Back does what the screen’s own Back does, for as long as it shows', async () => {
  const onBack = jest.fn();
  const pressBack = () => act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
  const { unmount } = await render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <Screen title="Step 2" onBack={onBack} />
    </SafeAreaProvider>,
  );
  await pressBack();
  await unmount();
  await pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});

test.each([
  ['scrolls up a field that the keyboard would cover', 600, [[{ y: 296, animated: false }]]],
  ['leaves a field that is still in view', 100, []],
])('a form that shrinks %s', async (_name, fieldTop, scrolls) => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  jest.spyOn(ScrollView.prototype, 'getInnerViewRef').mockReturnValue({});
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, measured) => measured(16, fieldTop, 358, 48) });
  await render(<Scroller testID="form" />);
  for (const height of [700, 400])
    await fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
