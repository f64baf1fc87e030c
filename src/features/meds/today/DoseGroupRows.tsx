import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { isEditable, isOpen, wasJustAnswered, type DoseGroup, type ScheduledDose } from '@/core/medications';
import type { LocalDate, Moment } from '@/core/time';
import { listInWords } from '@/core/wording';
import { confirmDoses } from '@/data/medications';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { useFormats } from '@/ui/formats';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { size } from '@/ui/theme';
import { UndoButton } from '@/ui/UndoButton';
import { groupHeading, spokenDose } from '../dose-wording';
import { useEarlyDoseCheck } from '../early-dose-check';
import { DoseRow } from './DoseRow';

interface DoseGroupRowsProps {
  group: DoseGroup;
  /** The day that the card shows. */
  date: LocalDate;
  moment: Moment;
  hasHeading: boolean;
  isPrimary: boolean;
}

function groupLabel(open: number, all: number): string {
  if (open < all) return 'Rest taken';
  return all === 2 ? 'Both taken' : `All ${all} taken`;
}

export function DoseGroupRows({
  group,
  date,
  moment,
  hasHeading,
  isPrimary,
}: DoseGroupRowsProps): ReactElement {
  const formats = useFormats();
  const save = useSave();
  const confirmIfEarly = useEarlyDoseCheck();
  const [last, setLast] = useState<{ what: string; undo(): Promise<void> } | null>(null);
  const { doses } = group;
  const isToday = date === moment.today;
  const open = doses.filter((dose) =>
    isToday
      ? isOpen(dose, moment)
      : ['due', 'missed'].includes(dose.state) && isEditable(dose.dueAt, moment.now),
  );
  const spoken = (some: ScheduledDose[]): string =>
    listInWords(some.map((dose) => spokenDose(dose, moment, formats)));

  async function answer(some: ScheduledDose[], status: 'taken' | 'skipped'): Promise<void> {
    if (status === 'taken' && !(await confirmIfEarly(some, moment))) return;
    const said = status === 'taken' && !isToday ? 'takenOnTime' : status;
    const saved = await save((tx) => confirmDoses(tx, some, said), {
      announce: `${spoken(some)}: ${status}`,
    });
    // The second half of a double tap answers nothing, and must not replace the Undo of the first.
    if (saved?.value.length) setLast({ what: spoken(saved.value), undo: saved.undo });
  }

  const isJustAnswered = wasJustAnswered(group, moment);
  const undo = last && isJustAnswered && (
    <UndoButton
      key={last.what}
      spokenLabel={`Undo ${last.what}`}
      onPress={() => {
        setLast(null);
        void last.undo();
      }}
    />
  );
  const taken = doses.filter(({ state }) => state === 'taken').length;
  const label = groupLabel(open.length, doses.length);

  return (
    <>
      {hasHeading && (
        <Text variant="secondary" strong heading={3}>
          {groupHeading(group, date, moment, formats)}
        </Text>
      )}
      {doses.map((dose) => (
        <DoseRow
          key={dose.id}
          dose={dose}
          moment={moment}
          onAnswer={open.includes(dose) ? (status) => answer([dose], status) : undefined}
          undo={doses.length === 1 ? undo : null}
        />
      ))}
      {/* The row follows the doses alone: Undo leaves before they are read again. */}
      {doses.length > 1 && (open.length > 0 || isJustAnswered) && (
        <Row spread style={{ minHeight: size.control }}>
          {open.length > 0 ? (
            <Button
              grow
              label={label}
              spokenLabel={`${label}: ${spoken(open)}`}
              icon={Check}
              variant={isPrimary ? 'primary' : 'tinted'}
              onPress={() => answer(open, 'taken')}
            />
          ) : (
            <Text variant="secondary">{`${taken} of ${doses.length} taken`}</Text>
          )}
          {undo}
        </Row>
      )}
    </>
  );
}
