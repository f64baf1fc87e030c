import type { ReactElement } from 'react';
import { prescriptionText, scheduleText, versionOn, type DatedPrescription } from '@/core/exercises';
import type { Proposal, Question } from '@/core/handout';
import type { LocalDate } from '@/core/time';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { PrescriptionChanges } from '../PrescriptionChanges';

interface ProposedVersionsProps {
  proposal: Proposal;
  start: LocalDate;
  onEdit(version: number): void;
}

/** What would be prescribed: as a before-and-after list where it changes an exercise of the program. */
export function ProposedVersions({ proposal, start, onEdit }: ProposedVersionsProps): ReactElement {
  const formats = useFormats();
  const { action, draft, plan, holdUnitAssumed } = proposal;
  const { name, versions, until } = draft;

  const lastChange = versions.at(-1)?.effectiveFrom ?? start;
  const planned =
    action === 'update' && plan?.versions.slice(1).find(({ effectiveFrom }) => effectiveFrom > lastChange);
  const isOpen = (...topics: Question['topic'][]): boolean =>
    proposal.asked.some(({ question, answer }) => !answer && topics.includes(question.topic));

  const described = ({ prescription, effectiveFrom }: DatedPrescription): ReactElement => {
    if (plan && action === 'update')
      return (
        <PrescriptionChanges before={versionOn(plan, effectiveFrom).prescription} after={prescription} />
      );
    const amount = prescriptionText(prescription) || (isOpen('pair') && 'Amount to be chosen');
    return (
      <Stack gap="tight">
        {amount ? <Text strong>{amount}</Text> : null}
        <Text>
          {isOpen('bareTimes', 'unclearFrequency', 'hours')
            ? 'Schedule to be chosen'
            : scheduleText(prescription.schedule, formats)}
        </Text>
        {prescription.note && <Text variant="secondary" color="ink">{`Note: ${prescription.note}`}</Text>}
      </Stack>
    );
  };

  return (
    <>
      {versions.map((version, index) => {
        const from = `From ${formats.day(version.effectiveFrom)}`;
        return (
          <Stack key={index} gap="tight">
            {(versions.length > 1 || version.effectiveFrom > start) && (
              <Row spread>
                <Text variant="caption" strong>
                  {from}
                </Text>
                {versions.length > 1 && (
                  <Button
                    label="Edit"
                    spokenLabel={`Edit ${name}. ${from}`}
                    variant="plain"
                    onPress={() => onEdit(index)}
                  />
                )}
              </Row>
            )}
            {described(version)}
          </Stack>
        );
      })}
      {planned && (
        <Text variant="secondary">{`It applies until the change from ${formats.day(planned.effectiveFrom)}.`}</Text>
      )}
      {until && <Text variant="secondary">{`Last day ${formats.fullDate(until)}`}</Text>}
      {holdUnitAssumed && (
        <Text variant="secondary">The text gives the hold no unit. It is read as seconds.</Text>
      )}
    </>
  );
}
