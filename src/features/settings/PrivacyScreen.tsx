import type { ReactElement } from 'react';
import type { ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PRIVACY_POLICY } from './privacy-policy';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      {PRIVACY_POLICY.map(({ heading, points }) => (
        <Card key={heading} title={heading}>
          {points.map((point) => (
            <Text key={point}>{point}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
