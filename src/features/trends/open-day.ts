import type { LocalDate } from '@/core/time';
import { useNavigator } from '@/state/routes';

export function useOpenDay(): (date: LocalDate) => void {
  const navigator = useNavigator();
  return (date) => navigator.navigate('Day', { date });
}
