import type { ErasableDevice } from '@/data/erase';
import { useAttempt } from '@/state/save';
import { useServices } from '@/state/services';
import { applyChoice } from './device';

/** Applies a choice about sync. If it fails, shows `failure` with the cause and gives false. */
export function useChoice(): (
  failure: string,
  choice: (device: ErasableDevice) => Promise<void>,
) => Promise<boolean> {
  const services = useServices();
  const attempt = useAttempt();
  return async (failure, choice) => (await attempt(failure, () => applyChoice(services, choice))) !== null;
}
