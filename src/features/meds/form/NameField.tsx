import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { bundledMedNames, describeSuggestion, type MedSuggestion } from '@/core/medicine-names';
import { joinDetails } from '@/core/wording';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { radius, size, space, useTheme } from '@/ui/theme';
import { useDraftField } from './draft-field';

const MOST_SUGGESTIONS = 4;
const FEWEST_LETTERS = 2;

/** The lookup is a convenience: if the list can't be loaded, the person simply types the name. */
function lookUp(text: string): Promise<MedSuggestion[]> {
  return bundledMedNames.suggest(text, MOST_SUGGESTIONS).catch(() => []);
}

/** Suggests names as they are typed. Only a tap accepts one, so free text always saves as it stands. */
export function NameField(): ReactElement {
  const { colors } = useTheme();
  const name = useDraftField('name');
  const [suggestions, setSuggestions] = useState<MedSuggestion[]>([]);
  const latest = useRef('');

  // Loads the list before the first keystroke needs it.
  useEffect(() => void lookUp(''), []);

  async function type(text: string): Promise<void> {
    name.onChange(text);
    latest.current = text;
    const found = text.trim().length < FEWEST_LETTERS ? [] : await lookUp(text);
    if (latest.current === text) setSuggestions(found);
  }

  function choose(suggestion: MedSuggestion): void {
    name.onChange(suggestion.name);
    latest.current = '';
    setSuggestions([]);
  }

  return (
    <Stack gap="keys">
      <TextField label="Name" autoCorrect={false} autoComplete="off" {...name} onChange={type} />
      {suggestions.length > 0 && (
        <Stack gap="tight" role="group" aria-label="Suggested names">
          {suggestions.map((suggestion) => {
            const about = describeSuggestion(suggestion);
            return (
              <Tappable
                key={joinDetails(suggestion.name, about)}
                onPress={() => choose(suggestion)}
                style={[styles.suggestion, { backgroundColor: colors.fill }]}
              >
                <Text variant="row">{suggestion.name}</Text>
                {about ? <Text variant="caption">{about}</Text> : null}
              </Tappable>
            );
          })}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.cards,
    paddingVertical: space.tight,
    borderRadius: radius.bar,
  },
});
