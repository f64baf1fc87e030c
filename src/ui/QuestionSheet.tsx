import type { ReactElement } from 'react';
import { Button } from './Button';
import type { Question } from './feedback-state';
import { SheetFrame } from './SheetFrame';
import { Stack } from './Stack';
import { Text } from './Text';

export function QuestionSheet({ question }: { question: Question }): ReactElement {
  const { title, message, options, cancelLabel, answer } = question;
  return (
    <SheetFrame title={title} onClose={() => answer(null)}>
      {message ? <Text>{message}</Text> : null}
      <Stack gap="buttons">
        {options.map(({ label, primary }, index) => (
          <Button
            key={label}
            label={label}
            variant={primary ? 'primary' : 'neutral'}
            onPress={() => answer(index)}
          />
        ))}
        <Button label={cancelLabel} variant="plain" onPress={() => answer(null)} />
      </Stack>
    </SheetFrame>
  );
}
