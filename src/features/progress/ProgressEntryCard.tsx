import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useNavigator } from '@/state/routes';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function ProgressEntryCard(): ReactElement {
  const navigator = useNavigator();
  return (
    <Card list>
      <ListRow
        icon={Ruler}
        title="Progress"
        detail="Measurements, goals and milestones"
        onPress={() => navigator.navigate('Progress')}
      />
    </Card>
  );
}
