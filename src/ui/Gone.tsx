import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** What an address shows once the thing that it named, such as a "Medicine", has been deleted. */
export function Gone({ what }: { what: string }): ReactElement {
  return (
    <Screen title={what} onBack={useNavigation().goBack}>
      <EmptyState
        icon={SearchX}
        title={`This ${what.toLowerCase()} is gone`}
        message="It has been deleted or changed"
      />
    </Screen>
  );
}
