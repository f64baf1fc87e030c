import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { usePaged } from '@/ui/paged';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size, space } from '@/ui/theme';

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string | null;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const { shown, more } = usePaged(choices);
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {shown.map((choice) => (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => {
              onChoose(choice.value);
              onClose();
            }}
            style={styles.choice}
          >
            <Stack grow gap="none">
              <Text variant="row" color={choice.value === value ? 'accent' : 'ink'}>
                {choice.title}
              </Text>
              {choice.detail ? <Text variant="secondary">{choice.detail}</Text> : null}
            </Stack>
            {choice.value === value && <Icon icon={Check} />}
          </Tappable>
        ))}
      </View>
      {more}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: size.control,
    paddingVertical: space.buttons,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.cards,
    borderRadius: radius.bar,
  },
});
