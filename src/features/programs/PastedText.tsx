import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function PastedText({ text, isOpen = false }: { text: string; isOpen?: boolean }): ReactElement {
  const [isShown, setShown] = useState(isOpen);
  return (
    <Card
      title="Pasted text"
      aside={
        <Button
          label={isShown ? 'Hide' : 'Show'}
          spokenLabel={`${isShown ? 'Hide' : 'Show'} the pasted text`}
          variant="plain"
          onPress={() => setShown(!isShown)}
        />
      }
    >
      {isShown && (
        <Text variant="secondary" color="ink" selectable>
          {text}
        </Text>
      )}
    </Card>
  );
}
