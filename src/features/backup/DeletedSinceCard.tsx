import { useState, type ReactElement } from 'react';
import { capitalised, joinDetails } from '@/core/wording';
import type { DeletedSince } from '@/data/backup/restore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CheckRow } from '@/ui/CheckRow';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';

const PAGE = 10;

interface DeletedSinceCardProps {
  rows: readonly DeletedSince[];
  chosen: readonly string[];
  onChange(chosen: string[]): void;
}

function firstText(...values: unknown[]): string | undefined {
  return values.find((value) => typeof value === 'string');
}

export function DeletedSinceCard({ rows, chosen, onChange }: DeletedSinceCardProps): ReactElement {
  const formats = useFormats();
  const [shown, setShown] = useState(PAGE);
  const isAll = chosen.length === rows.length;
  return (
    <Card title="Deleted since this backup">
      <Text variant="secondary">These stay deleted unless you tick them.</Text>
      {rows.slice(0, shown).map(({ key, noun, values }) => {
        const name = firstText(values.title, values.name, values.text);
        const date = firstText(values.date, values.startDate);
        return (
          <CheckRow
            key={key}
            label={name ?? capitalised(noun)}
            detail={joinDetails(name && capitalised(noun), date && formats.fullDate(date))}
            value={chosen.includes(key)}
            onChange={(ticked) =>
              onChange(ticked ? [...chosen, key] : chosen.filter((other) => other !== key))
            }
          />
        );
      })}
      {rows.length > shown && (
        <Button label="Show more" variant="neutral" onPress={() => setShown(shown + 5 * PAGE)} />
      )}
      {rows.length > 1 && (
        <Button
          label={isAll ? 'Tick none' : `Tick all ${rows.length}`}
          onPress={() => onChange(isAll ? [] : rows.map(({ key }) => key))}
        />
      )}
    </Card>
  );
}
