import type { Unsubscribe } from '@/core/listeners';

/** In a browser the policy has an address of its own. */
export function onPolicyRequest(_listener: () => void): Unsubscribe {
  return () => {};
}
