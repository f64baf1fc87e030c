import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Folder from 'lucide-react-native/icons/folder';
import Pill from 'lucide-react-native/icons/pill';
import Sun from 'lucide-react-native/icons/sun';
import type { TabName } from '@/state/routes';
import type { IconShape } from '@/ui/Icon';

export const TABS: { key: TabName; label: string; icon: IconShape }[] = [
  { key: 'Today', label: 'Today', icon: Sun },
  { key: 'Programs', label: 'Programs', icon: Dumbbell },
  { key: 'Meds', label: 'Meds', icon: Pill },
  { key: 'Records', label: 'Records', icon: Folder },
  { key: 'Trends', label: 'Trends', icon: ChartLine },
];

export function isTab(name: string): boolean {
  return TABS.some((tab) => tab.key === name);
}
