import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { healthLink } from '@/data/health';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { ListRow } from '@/ui/ListRow';
import { linkText } from './status';

export function HealthSettingsRow(): ReactElement {
  const link = useRead(healthLink.read);
  const navigator = useNavigator();
  return (
    <ListRow
      icon={Heart}
      title="Health data"
      detail={link && linkText(link)}
      onPress={() => navigator.navigate('HealthSettings')}
    />
  );
}
