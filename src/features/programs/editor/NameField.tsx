import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { suggestExerciseNames } from '@/core/exercise-names';
import { readEarlierExerciseNames } from '@/data/exercises';
import { useRead } from '@/state/read';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import type { ExerciseForm } from './exercise-form';

const SUGGESTIONS = 6;

export function NameField({ form }: { form: ExerciseForm }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'name' });
  const earlierNames = useRead(readEarlierExerciseNames) ?? [];
  const [isTyping, setTyping] = useState(false);
  const names = suggestExerciseNames(value, earlierNames, SUGGESTIONS).filter((name) => name !== value);

  return (
    <Stack gap="keys">
      <TextField
        label="Exercise"
        ref={ref}
        value={value}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
        error={fieldState.error?.message}
        autoFocus={value === ''}
      />
      {isTyping && names.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Row wrap={false} gap="keys">
            {names.map((name) => (
              <Button
                key={name}
                label={name}
                spokenLabel={`Use the name ${name}`}
                onPress={() => {
                  setTyping(false);
                  onChange(name);
                  form.setFocus('sets');
                }}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
