import type { ReactElement } from 'react';
import { capitalised, countOf } from '@/core/wording';
import type { RestorePreview } from '@/data/backup/restore';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { CountRow } from '@/ui/CountRow';
import { useFormats } from '@/ui/formats';
import { Text } from '@/ui/Text';

interface Effect {
  title: string;
  why?: string;
  counts: [noun: string, count: number][];
}

export function effectsOf({ added, updated, removed, files }: RestorePreview): Effect[] {
  const missedFiles = files.added > 0 && !added['attached file'] ? { 'attached file': files.added } : null;
  // What could be missed comes before the long list.
  return [
    {
      title: 'Removes',
      why: 'These were deleted before the backup was made.',
      counts: Object.entries(removed),
    },
    { title: 'Updates', why: 'The backup has newer answers for these.', counts: Object.entries(updated) },
    { title: 'Adds', counts: Object.entries({ ...added, ...missedFiles }) },
  ].filter(({ counts }) => counts.length > 0);
}

export function RestorePreviewCards({ preview }: { preview: RestorePreview }): ReactElement {
  const formats = useFormats();
  const effects = effectsOf(preview);
  const { absent } = preview.files;
  return (
    <>
      {effects.length === 0 && (
        <Banner title="Nothing new" message="This device already has these entries, or newer ones." />
      )}
      {absent > 0 && (
        <Banner
          title={`Without ${countOf(absent, 'attached file')}`}
          message="Files come with a full backup (.zip), or by sync."
        />
      )}
      {effects.map(({ title, why, counts }) => (
        <Card key={title} title={title}>
          {why && <Text variant="secondary">{why}</Text>}
          {counts.map(([noun, count]) => (
            <CountRow
              key={noun}
              label={capitalised(count === 1 ? noun : `${noun}s`)}
              count={formats.number(count)}
            />
          ))}
        </Card>
      ))}
    </>
  );
}
