import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius, size, space } from '@/ui/theme';
import { ChoiceSheet, type Choice } from './ChoiceSheet';

interface ChooserCardProps<Value> {
  /** What is being chosen: "Score". */
  subject: string;
  choices: readonly Choice<Value>[];
  chosen: Choice<Value>;
  onChoose(value: Value): void;
  aside?: ReactNode;
  children: ReactNode;
}

/** A card whose title chooses what it shows. */
export function ChooserCard<Value>(props: ChooserCardProps<Value>): ReactElement {
  const { subject, choices, chosen, onChoose, aside, children } = props;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Card role="region" aria-label={chosen.title} style={{ paddingTop: 4 }}>
      <Row spread style={styles.header}>
        <View role="heading" aria-level={2} style={styles.heading}>
          <Tappable
            aria-label={`${chosen.title}. Choose another ${subject.toLowerCase()}`}
            onPress={() => setChoosing(true)}
            style={styles.title}
          >
            <Text variant="section">{chosen.title}</Text>
            <Icon icon={ChevronDown} size={20} />
          </Tappable>
        </View>
        {aside}
      </Row>
      {children}
      {isChoosing && (
        <ChoiceSheet
          title={subject}
          choices={choices}
          value={chosen.value}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0, marginBottom: -space.keys },
  heading: { flexShrink: 1 },
  title: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: radius.bar,
  },
});
