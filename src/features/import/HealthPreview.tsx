import { useState, type ReactElement } from 'react';
import { HEALTH_METRICS, HEALTH_WORDING } from '@/core/health';
import type { HealthExport } from '@/core/import';
import { countOf } from '@/core/wording';
import { importHealthDays, planHealthImport } from '@/data/health';
import { useRead } from '@/state/read';
import { useSave } from '@/state/save';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Text } from '@/ui/Text';
import { Counts, DateSpan } from './Counts';
import { PagedCard } from './PagedCard';
import { describeProblem, PreviewScreen, type PreviewProps } from './PreviewScreen';

export function HealthPreview({
  health,
  onImported,
  ...screen
}: PreviewProps & { health: HealthExport }): ReactElement {
  const { days, problems, problemCount } = health;
  const plan = useRead(planHealthImport, days);
  const [save, feedback] = [useSave(), useFeedback()];
  const [isSaving, setSaving] = useState(false);
  const changed = plan && plan.added + plan.updated;

  const run = async (): Promise<void> => {
    setSaving(true);
    if (!(await save((tx) => importHealthDays(tx, days)))) return setSaving(false);
    feedback.toast({ message: `Imported ${countOf(changed ?? 0, 'day')} of health data` });
    onImported();
  };

  const daysWith = HEALTH_METRICS.map((metric) => [
    HEALTH_WORDING[metric].label,
    days.filter((day) => day[metric] !== null).length,
  ]);
  const readiness = changed === 0 ? 'nothing-new' : plan ? 'ready' : 'waiting';
  return (
    <PreviewScreen {...screen} state={isSaving ? 'saving' : readiness} onImport={run}>
      <Card title="Apple Health export">
        <DateSpan days={days} />
        {days.length === 0 && (
          <Text>It holds no steps, active minutes, resting heart rate, sleep or walking speed.</Text>
        )}
        {plan && (
          <Counts
            days={{
              New: plan.added,
              'With newer figures': plan.updated,
              'Already here': days.length - plan.added - plan.updated,
            }}
          />
        )}
        {days.length > 0 && changed === 0 && <Text variant="row">There is nothing new to import.</Text>}
      </Card>
      {days.length > 0 && (
        <Card title="In this file">
          <Counts days={Object.fromEntries(daysWith)} />
          <Text variant="secondary">
            Nothing else is taken from it. Figures read from your phone’s health app stay as they are.
          </Text>
        </Card>
      )}
      <PagedCard
        title={`${countOf(problemCount, 'record')} left out`}
        items={problems}
        describe={describeProblem}
      />
    </PreviewScreen>
  );
}
