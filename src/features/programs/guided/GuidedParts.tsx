import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { SessionAnswer, SessionEntry } from '@/core/exercises';
import { guidedSound } from '@/data/exercises';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import type { ScreenHeaderProps } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { AnswerFields } from '../log/AnswerFields';

export function useGuidedHeader(title: string, withSound: boolean): ScreenHeaderProps {
  const navigator = useNavigator();
  const save = useSave();
  return {
    title,
    onBack: navigator.goBack,
    back: { label: 'Close', icon: X },
    actions: (
      <Button
        label={`Turn the sound ${withSound ? 'off' : 'on'}`}
        icon={withSound ? Volume2 : VolumeX}
        iconOnly
        onPress={() => save((tx) => guidedSound.write(tx, !withSound))}
      />
    ),
  };
}

export function Trouble({ text }: { text: string | null | undefined }): ReactElement | null {
  return text ? (
    <Text variant="caption" centered>
      {text}
    </Text>
  ) : null;
}

interface SavedAnswerProps {
  entry: SessionEntry | null;
  onAnswer(answer: SessionAnswer): Promise<boolean>;
  onUndo(): void;
}

export function SavedAnswer({ entry, onAnswer, onUndo }: SavedAnswerProps): ReactElement {
  return (
    <Card title="Saved" aside={<Button label="Undo" variant="plain" onPress={onUndo} />}>
      <AnswerFields entry={entry} onAnswer={onAnswer} />
    </Card>
  );
}
