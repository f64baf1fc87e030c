import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { findZones } from '@/core/records/zone-choices';
import { placeOfZone, type Zone } from '@/core/time';
import { useMoment } from '@/state/moment';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const MATCHES_SHOWN = 6;

export function ZoneField({ value, onChange }: { value: Zone; onChange(zone: Zone): void }): ReactElement {
  const here = useMoment().zone;
  const [query, setQuery] = useState<string | null>(null);
  const zones = query?.trim() ? findZones(query, MATCHES_SHOWN) : [...new Set([here, value])];
  return (
    <>
      <ListRow icon={Globe} title="Time zone" value={placeOfZone(value)} onPress={() => setQuery('')} />
      {query !== null && (
        <Sheet title="Time zone" subtitle="Where it takes place" onClose={() => setQuery(null)}>
          <TextField label="City" autoFocus value={query} onChange={setQuery} />
          {zones.map((zone) => (
            <ListRow
              key={zone}
              title={placeOfZone(zone)}
              value={zone === here ? 'Here' : null}
              onPress={() => {
                onChange(zone);
                setQuery(null);
              }}
            />
          ))}
          {zones.length === 0 && (
            <Text variant="secondary">Try the nearest large city that keeps the same time.</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
