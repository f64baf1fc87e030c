import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  addedAfterDoses,
  changesSchedule,
  dateOfPlanTime,
  isFinished,
  medicationDraftOf,
  medicationDraftSchema,
  planOfDraft,
  startOfSchedule,
  type MedicationDraft,
  type MedicationEdit,
} from '@/core/medications';
import { laterOf } from '@/core/time';
import { searchForm } from '@/core/wording';
import { readCurrentPlans, removeStep, saveMedication } from '@/data/medications';
import { useLeaveGuard } from '@/state/leave-guard';
import { useMoment } from '@/state/moment';
import { useRead } from '@/state/read';
import { useNavigator } from '@/state/routes';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { FieldError } from '@/ui/Field';
import { useFormats } from '@/ui/formats';
import { Screen } from '@/ui/Screen';
import { ChangeTiming } from './ChangeTiming';
import { CourseFields } from './CourseFields';
import { DosePreview } from './DosePreview';
import { NameField } from './NameField';
import { ScheduleFields } from './ScheduleFields';

export interface MedicationFormProps {
  edit: MedicationEdit | null;
  countsSupply: boolean;
}

const TITLES = { details: 'Edit medicine', newStep: 'New step', step: 'Edit step' };

/** A medicine entered twice would show each dose twice. Gives true if it is fine to go on. */
function useDuplicateCheck(): (name: string) => Promise<boolean> {
  const feedback = useFeedback();
  const moment = useMoment();
  const plans = useRead(readCurrentPlans);
  return async (name) =>
    !plans?.some(
      (plan) => searchForm(plan.medication.name) === searchForm(name) && !isFinished(plan, moment),
    ) ||
    feedback.confirm({
      title: `${name} is already in your list`,
      message:
        'If you add it again, the doses of both will show. To change its dose or times, edit the one you have.',
      confirmLabel: 'Add it again',
    });
}

export function MedicationForm({ edit, countsSupply }: MedicationFormProps): ReactElement {
  const navigator = useNavigator();
  const formats = useFormats();
  const moment = useMoment();
  const save = useSave();
  const confirmIfDuplicate = useDuplicateCheck();
  const [start] = useState(() => medicationDraftOf(edit, moment));
  const schema = medicationDraftSchema(edit, moment);
  // valibot's own resolver stops at the first problem, which would hide the schedule's.
  const form = useForm<MedicationDraft>({
    defaultValues: start,
    resolver: standardSchemaResolver(schema),
  });
  const draft = useWatch({ control: form.control, compute: (values) => values });
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const isStep = edit !== null && edit.purpose !== 'details';
  const isRescheduled = edit !== null && changesSchedule(draft, edit, moment);
  const firstDay = laterOf(dateOfPlanTime(startOfSchedule(draft, edit, moment)), draft.startDate);
  // The preview needn't wait for the name.
  const checked = v.safeParse(schema, { ...draft, name: '?' });
  const plan = checked.success
    ? planOfDraft(edit?.plan.medication.id ?? 'new', checked.output, edit, moment)
    : null;
  const added = plan && addedAfterDoses(plan, edit?.plan.medication ?? null, moment);

  const submit = form.handleSubmit(async (entered) => {
    if (!edit && !(await confirmIfDuplicate(entered.name))) return;
    if (await save((tx) => saveMedication(tx, entered, edit), { toast: `${entered.name} saved` })) leave();
  });
  async function remove(stepId: string): Promise<void> {
    if (await save((tx) => removeStep(tx, stepId), { toast: 'Step removed' })) leave();
  }

  return (
    <Screen
      title={edit ? TITLES[edit.purpose] : 'New medicine'}
      subtitle={isStep ? start.name : undefined}
      onBack={navigator.goBack}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <FieldError message="Not saved. Check the marked fields above." />
          )}
          <Button label="Save" busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormProvider {...form}>
        {isStep ? (
          <ChangeTiming isStep />
        ) : (
          <Card>
            <NameField />
          </Card>
        )}
        <ScheduleFields countsSupply={countsSupply} firstDay={firstDay} />
        {!isStep && isRescheduled && <ChangeTiming isStep={false} />}
        {!isStep && (
          <CourseFields
            moment={moment}
            isTimed={!draft.asNeeded}
            addedWhen={added && (edit ? formats.day(dateOfPlanTime(added)) : 'now')}
          />
        )}
      </FormProvider>
      {plan && !draft.asNeeded && (
        <DosePreview
          plan={plan}
          from={isRescheduled || !edit ? laterOf(firstDay, moment.today) : moment.today}
          moment={moment}
        />
      )}
      {edit?.purpose === 'step' && (
        <Button label="Remove step" variant="neutral" onPress={() => remove(edit.opened.id)} />
      )}
    </Screen>
  );
}
