import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useNavigator } from '@/state/routes';
import { EmptyState } from '@/ui/EmptyState';

export function NoPrograms(): ReactElement {
  const navigator = useNavigator();
  return (
    <EmptyState
      icon={Dumbbell}
      title="No programs yet"
      message="Add the exercises your therapist gave you"
      action={{
        label: 'Add',
        spokenLabel: 'Add a program',
        onPress: () => navigator.navigate('ProgramForm'),
      }}
    />
  );
}
