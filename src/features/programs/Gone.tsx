import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useNavigator } from '@/state/routes';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function Gone({ what }: { what: 'Program' | 'Exercise' | 'Round' }): ReactElement {
  return (
    <Screen title={what} onBack={useNavigator().goBack}>
      <EmptyState
        icon={Dumbbell}
        title={`This ${what.toLowerCase()} is gone`}
        message="It has been deleted or changed"
      />
    </Screen>
  );
}
