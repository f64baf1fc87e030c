import type { ReactElement } from 'react';
import {
  columnName,
  DIARY_FIELDS,
  fieldName,
  quoted,
  sampleCells,
  type Diary,
  type DiaryField,
  type DiaryTable,
} from '@/core/import';
import { joinDetails, listInWords } from '@/core/wording';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

const NO_COLUMN = 'Not imported';

interface ColumnsCardProps {
  table: DiaryTable;
  diary: Diary;
  onChange(columns: Diary['columns']): void;
}

/** Which column each answer is read from, with a way to correct it. */
export function ColumnsCard({ table, diary, onChange }: ColumnsCardProps): ReactElement {
  const feedback = useFeedback();
  const { columns, unusedColumns } = diary;

  const correct = async (field: DiaryField): Promise<void> => {
    const options = table.headings.map((_, column) => {
      const [sample] = sampleCells(table, column);
      return { value: { column }, label: joinDetails(columnName(table, column), sample && quoted(sample)) };
    });
    const choice = await feedback.choose<{ column: number | null }>({
      title: `Which column is ${fieldName(field).toLowerCase()}?`,
      options: field === 'date' ? options : [...options, { value: { column: null }, label: NO_COLUMN }],
    });
    if (!choice) return;
    // A column feeds one answer, so it leaves the one that had it.
    const others = Object.entries(columns).map(([name, column]) => [
      name,
      column === choice.column ? null : column,
    ]);
    onChange({ ...Object.fromEntries(others), [field]: choice.column });
  };

  const sourceOf = (field: DiaryField): string => {
    const column = columns[field];
    if (column === undefined || (column === null && field === 'date')) return 'Choose';
    return column === null ? NO_COLUMN : quoted(columnName(table, column));
  };

  return (
    <Card title="Columns" list>
      <Text variant="secondary">
        10 is the worst pain or stiffness, and the best sleep, energy or mood. Leave out a column that runs
        the other way.
      </Text>
      {DIARY_FIELDS.map((field) => (
        <ListRow
          key={field}
          title={fieldName(field)}
          value={sourceOf(field)}
          onPress={() => correct(field)}
        />
      ))}
      {unusedColumns.length > 0 && (
        <Text variant="secondary">Not read: {listInWords(unusedColumns.map(quoted))}.</Text>
      )}
    </Card>
  );
}
