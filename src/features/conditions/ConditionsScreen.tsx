import Bandage from 'lucide-react-native/icons/bandage';
import type { ReactElement } from 'react';
import { regionName } from '@/core/body';
import { timeSinceStart, type Condition } from '@/core/conditions';
import type { Program } from '@/core/exercises';
import { joinDetails, joinLines } from '@/core/wording';
import { readConditions } from '@/data/conditions';
import { readPrograms } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

function ConditionCard({ condition, programs }: { condition: Condition; programs: Program[] }): ReactElement {
  const navigator = useNavigator();
  const today = useToday();
  const formats = useFormats();
  const { id, title, endDate, regions } = condition;
  const lines = [
    endDate && endDate < today ? `Ended ${formats.fullDate(endDate)}` : timeSinceStart(condition, today),
    joinDetails(...regions.map(regionName)),
    joinDetails(...programs.filter(({ conditionId }) => conditionId === id).map(({ name }) => name)),
  ];
  return (
    <Card list>
      <ListRow
        title={title}
        detail={joinLines(...lines)}
        onPress={() => navigator.navigate('ConditionForm', { id })}
      />
    </Card>
  );
}

export function ConditionsScreen({ navigation }: ScreenProps<'Conditions'>): ReactElement {
  const conditions = useRead(readConditions);
  const programs = useRead(readPrograms) ?? [];
  return (
    <Screen
      title="Conditions"
      onBack={navigation.goBack}
      footer={<Button label="Add a condition" onPress={() => navigation.navigate('ConditionForm')} />}
    >
      {conditions?.length === 0 && (
        <EmptyState
          icon={Bandage}
          title="No conditions yet"
          message="Add what you are recovering from. It heads your reports."
        />
      )}
      {conditions?.map((condition) => (
        <ConditionCard key={condition.id} condition={condition} programs={programs} />
      ))}
    </Screen>
  );
}
