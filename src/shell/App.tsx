import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createFormats, type Formats } from '@/core/time';
import { onForeground } from '@/platform/clock';
import { deviceLocale } from '@/platform/locale';
import { AppearanceProvider } from '@/ui/AppearanceProvider';
import { FeedbackProvider } from '@/ui/feedback';
import { FormatsProvider } from '@/ui/formats';
import { ErrorBoundary } from './ErrorBoundary';
import { StartUp } from './StartUp';

function useDeviceFormats(): Formats {
  const [formats, setFormats] = useState(() => createFormats(deviceLocale()));
  useEffect(
    () =>
      onForeground(() => {
        const locale = deviceLocale();
        const { tag, hour12, firstWeekday } = formats;
        if (locale.tag !== tag || locale.hour12 !== hour12 || locale.firstWeekday !== firstWeekday)
          setFormats(createFormats(locale));
      }),
    [formats],
  );
  return formats;
}

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <FormatsProvider formats={useDeviceFormats()}>
        <AppearanceProvider>
          <FeedbackProvider>
            <ErrorBoundary>
              <StartUp />
            </ErrorBoundary>
          </FeedbackProvider>
        </AppearanceProvider>
      </FormatsProvider>
    </SafeAreaProvider>
  );
}
