import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactElement } from 'react';
import type { FieldOf, TableWithId } from '@/data/schema/synced-table';
import { readContest, type ValueOf } from '@/data/sync/contests';
import { useRead } from '@/state/read';
import { useSave } from '@/state/save';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

interface RivalValueProps<Table extends TableWithId, Field extends FieldOf<Table>> {
  table: Table;
  rowId: string;
  /** A field that its table declares under `keepRivals`. */
  field: Field;
  /** What the field is called, in lower case: "note". */
  label: string;
  /** Puts a value that is not text into words. */
  describe?(value: NonNullable<ValueOf<Table, Field>>): string;
  /** Lets an open form show a value that was saved in place of its own. */
  onChosen?(value: ValueOf<Table, Field>): void;
}

/** Offers what another device wrote in a field at the same time. It shows nothing when there is no such value. */
export function RivalValue<Table extends TableWithId, Field extends FieldOf<Table>>({
  table,
  rowId,
  field,
  label,
  describe = String,
  onChosen,
}: RivalValueProps<Table, Field>): ReactElement | null {
  const save = useSave();
  const contest = useRead((db, id) => readContest(db, table, id, field), rowId);
  if (!contest) return null;
  const { shown, others } = contest;
  const texts = [shown, ...others].filter((value) => typeof value === 'string');

  const choose = async (value: ValueOf<Table, Field>, announce: string): Promise<void> => {
    const saved = await save((tx) => tx.settle(table, rowId, field, value), { announce });
    if (saved && value !== shown) onChosen?.(value);
  };

  return (
    <Banner
      icon={GitCompare}
      title={`Another ${label} was written at the same time on a different device`}
      message={others.map((other) => describe(other)).join('\n\n')}
    >
      {texts.length > 1 && (
        <Button
          label={texts.length === 2 ? 'Keep both' : 'Keep all'}
          variant="card"
          onPress={() => choose(texts.join('\n\n') as ValueOf<Table, Field>, 'Joined')}
        />
      )}
      {others.map((other, index) => (
        <Button
          key={index}
          label={others.length === 1 ? 'Use it instead' : `Use number ${index + 1} instead`}
          spokenLabel={`Use ${others.length === 1 ? 'it' : `number ${index + 1}`} instead: ${describe(other)}`}
          variant="card"
          onPress={() => choose(other, `The other ${label} is now used`)}
        />
      ))}
      <Button
        label="Discard"
        spokenLabel={`Discard the other ${label}`}
        variant="card"
        onPress={() => choose(shown, 'Discarded')}
      />
    </Banner>
  );
}
