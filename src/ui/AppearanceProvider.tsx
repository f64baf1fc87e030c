import { shallowEqual } from 'fast-equals';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { manualTextScale } from '@/platform/text-scale';
import { ReducedMotionContext, useReducedMotionSetting } from './reduced-motion';
import { IsDarkContext } from './theme';
import { WindowSizeContext, windowSizeOf } from './window-size';

/** Asks the device once for the whole app. On the web, each part asking for itself slows every render. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const latest = windowSizeOf(width, height, fontScale * manualTextScale());
  // A keyboard that opens changes the height, and should redraw nothing.
  const [size, setSize] = useState(latest);
  if (!shallowEqual(size, latest)) setSize(latest);
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <ReducedMotionContext value={useReducedMotionSetting()}>
        <WindowSizeContext value={size}>{children}</WindowSizeContext>
      </ReducedMotionContext>
    </IsDarkContext>
  );
}
