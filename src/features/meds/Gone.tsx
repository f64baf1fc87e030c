import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useNavigator } from '@/state/routes';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** What an address shows once the thing it named has been deleted. */
export function Gone({ what }: { what: 'Medicine' | 'Dose' | 'Step' }): ReactElement {
  return (
    <Screen title={what} onBack={useNavigator().goBack}>
      <EmptyState
        icon={Pill}
        title={`This ${what.toLowerCase()} is gone`}
        message="It has been deleted or changed"
      />
    </Screen>
  );
}
