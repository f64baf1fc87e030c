import Constants from 'expo-constants';
import { Linking } from 'react-native';
import type { Unsubscribe } from '@/core/listeners';

/** Health Connect asked for the privacy policy, at launch or since. See plugins/with-policy-link.ts. */
export function onPolicyRequest(listener: () => void): Unsubscribe {
  const check = (url: string | null | undefined): void => {
    if (url && url === Constants.expoConfig?.extra?.policyLink) listener();
  };
  const subscription = Linking.addEventListener('url', ({ url }) => check(url));
  void Linking.getInitialURL().then(check);
  return () => subscription.remove();
}
