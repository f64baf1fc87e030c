import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactElement } from 'react';
import { joinDetails } from '@/core/wording';
import { readConditions } from '@/data/conditions';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { ListRow } from '@/ui/ListRow';

export function ConditionsSettingsRow(): ReactElement {
  const navigator = useNavigator();
  const conditions = useRead(readConditions);
  return (
    <ListRow
      icon={Bandage}
      title="Conditions"
      detail={conditions && (joinDetails(...conditions.map(({ title }) => title)) || 'None yet')}
      onPress={() => navigator.navigate('Conditions')}
    />
  );
}
