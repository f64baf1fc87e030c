import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { capitalised, joinDetails } from '@/core/wording';
import { readProgramsOverview, type ProgramSummary } from '@/data/exercises';
import { ProgressEntryCard } from '@/features/progress';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';
import { NoPrograms } from '../log/NoPrograms';
import { programDates } from '../wording';
import { WeekCard } from './WeekCard';

function isOver({ status }: ProgramSummary): boolean {
  return status === 'archived' || status === 'ended';
}

function ProgramCard({ summary }: { summary: ProgramSummary }): ReactElement {
  const { program, status, exerciseNames } = summary;
  const formats = useFormats();
  const navigator = useNavigator();
  return (
    <Tappable
      onPress={() => navigator.navigate('Program', { id: program.id })}
      style={{ borderRadius: radius.card }}
    >
      <Card>
        <Row wrap={false}>
          <Stack grow gap="tight">
            <Row>
              <Text variant="section">{program.name}</Text>
              <Badge label={capitalised(status)} quiet={status !== 'active'} />
            </Row>
            <Text variant="secondary">
              {joinDetails(program.prescribedBy, programDates(program, formats))}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} color="ink2" size={20} />
        </Row>
        {!isOver(summary) && (
          <Text variant="secondary" color="ink">
            {exerciseNames.join(' · ') || 'No exercises yet'}
          </Text>
        )}
      </Card>
    </Tappable>
  );
}

export function ProgramsScreen(): ReactElement {
  const navigator = useNavigator();
  const overview = useRead(readProgramsOverview, useToday());
  const current = overview?.programs.filter((summary) => !isOver(summary)) ?? [];
  const over = overview?.programs.filter(isOver) ?? [];

  return (
    <Screen
      title="Programs"
      beside={
        <>
          {overview && (
            <>
              <Card list>
                <ListRow
                  icon={ClipboardPaste}
                  title="Paste a program"
                  detail="From a handout or a message"
                  onPress={() => navigator.navigate('PasteProgram')}
                />
              </Card>
              <ProgressEntryCard />
              {over.length > 0 && <SectionHeader title="Earlier programs" />}
              {over.map((summary) => (
                <ProgramCard key={summary.program.id} summary={summary} />
              ))}
            </>
          )}
        </>
      }
      actions={
        <Button
          label="Add"
          spokenLabel="Add a new program"
          icon={Plus}
          onPress={() => navigator.navigate('ProgramForm')}
        />
      }
    >
      {overview && (
        <>
          {overview.programs.length === 0 ? <NoPrograms /> : <WeekCard week={overview.week} />}
          {current.map((summary) => (
            <ProgramCard key={summary.program.id} summary={summary} />
          ))}
        </>
      )}
    </Screen>
  );
}
