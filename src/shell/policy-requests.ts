import type { Unsubscribe } from '@/core/listeners';
import { onPolicyRequest } from '@/platform/health/policy-request';
import { navigationRef } from '@/state/routes';

/** Opens Privacy when Health Connect asks for it, as soon as there is a navigator. The app lock still covers it. */
export function answerPolicyRequests(): Unsubscribe {
  let isAsked = false;
  const show = (): void => {
    if (!isAsked || !navigationRef.isReady()) return;
    isAsked = false;
    navigationRef.navigate('Privacy');
  };
  const stops = [
    navigationRef.addListener('ready', show),
    onPolicyRequest(() => {
      isAsked = true;
      show();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
