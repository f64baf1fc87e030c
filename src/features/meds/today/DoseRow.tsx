import type { ReactElement, ReactNode } from 'react';
import type { ScheduledDose } from '@/core/medications';
import type { Moment } from '@/core/time';
import { capitalised, joinDetails, joinLines } from '@/core/wording';
import { useNavigator } from '@/state/routes';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { LogRow } from '@/ui/LogRow';
import { Row } from '@/ui/Row';
import { StatusMark } from '@/ui/StatusMark';
import { Text } from '@/ui/Text';
import { addressOf, outcomeOf, remarkOn, spokenDose, timeInView } from '../dose-wording';

/** What replaces Skipped and Taken is as wide as they were, so that the row wraps as it did. */
const BUTTONS_WIDTH = 174;

interface DoseRowProps {
  dose: ScheduledDose;
  moment: Moment;
  /** Given while the dose can be answered with one tap. */
  onAnswer?(status: 'taken' | 'skipped'): void;
  /** A dose alone at its time has no group button, so Undo takes the place of its own. */
  undo: ReactNode;
}

export function DoseRow({ dose, moment, onAnswer, undo }: DoseRowProps): ReactElement {
  const formats = useFormats();
  const navigation = useNavigator();
  const { name, instructions } = dose.plan.medication;
  const spoken = spokenDose(dose, moment, formats);
  const outcome = outcomeOf(dose, formats);
  const isMissedSoFar = onAnswer && dose.state === 'missed';
  const remark = isMissedSoFar ? 'missed so far' : remarkOn(dose, moment, formats);
  const detail = [joinDetails(dose.amount, instructions), remark && capitalised(remark)];

  return (
    <LogRow
      title={name}
      detail={joinLines(...detail)}
      logged={onAnswer || undo ? null : outcome}
      // It starts with the words on show, for people who control the phone by voice.
      spokenLabel={[
        `${name} ${detail.filter(Boolean).join(', ')}`,
        ...(dose.state === 'due' || isMissedSoFar ? [] : [outcome.text]),
        `due ${timeInView(dose.local, moment.today, moment, formats)}`,
      ].join(', ')}
      onPress={() => navigation.navigate('Dose', addressOf(dose))}
    >
      {onAnswer ? (
        <>
          <Button
            label="Skipped"
            spokenLabel={`Mark ${spoken}, as skipped`}
            variant="neutral"
            onPress={() => onAnswer('skipped')}
          />
          <Button label="Taken" spokenLabel={`Mark ${spoken}, as taken`} onPress={() => onAnswer('taken')} />
        </>
      ) : (
        <Row spread style={{ minWidth: BUTTONS_WIDTH }}>
          <Row gap="keys" wrap={false} aria-hidden>
            <StatusMark status={outcome.status} />
            <Text variant="secondary" color="ink">
              {outcome.text.replace(' ', '\n')}
            </Text>
          </Row>
          {undo}
        </Row>
      )}
    </LogRow>
  );
}
