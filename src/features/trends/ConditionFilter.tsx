import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactElement } from 'react';
import { regionName } from '@/core/body';
import type { Condition } from '@/core/conditions';
import { Button } from '@/ui/Button';
import { ChoiceSheet } from './ChoiceSheet';

const ALL = { value: null, title: 'All conditions' };

interface ConditionFilterProps {
  conditions: readonly Condition[];
  chosen: Condition | null;
  onChoose(id: string | null): void;
}

export function ConditionFilter({ conditions, chosen, onChoose }: ConditionFilterProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const label = chosen?.title ?? ALL.title;
  const choices = conditions.map(({ id, title, regions }) => ({
    value: id,
    title,
    detail: regions.map(regionName).join(', '),
  }));
  return (
    <>
      <Button
        label={label}
        spokenLabel={`${label}. Choose a condition`}
        icon={Funnel}
        variant="card"
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet<string | null>
          title="Condition"
          choices={[ALL, ...choices]}
          value={chosen?.id ?? null}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
