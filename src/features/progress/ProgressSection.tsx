import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

interface ProgressSectionProps {
  title: string;
  /** What the Add button makes: "goal". */
  noun: string;
  note: string | false;
  onAdd(): void;
  children: ReactNode;
}

export function ProgressSection({ title, noun, note, onAdd, children }: ProgressSectionProps): ReactElement {
  return (
    <Card
      list
      title={title}
      style={{ paddingTop: space.keys, paddingBottom: space.cards }}
      aside={<Button label="Add" spokenLabel={`Add a ${noun}`} icon={Plus} variant="plain" onPress={onAdd} />}
    >
      {children}
      {note && <Text variant="secondary">{note}</Text>}
    </Card>
  );
}
