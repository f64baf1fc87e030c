import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { addDays, DAY_MINUTES, dayNumber, earlierOf, laterOf, LocalDateSchema, type Moment } from '../time';
import { startOfChangeNow, versionId, withVersion } from './changes';
import {
  MedicationSchema,
  type Interruption,
  type Medication,
  type MedicationPlan,
  type MedicationVersion,
} from './model';
import { currentVersion, planTimeAt, versionAt } from './plan';
import { dateOfPlanTime, minuteOfPlanTime, planTime, type PlanTime } from './plan-time';
import {
  NEW_SCHEDULE,
  regimenOfDraft,
  scheduleDraftOf,
  ScheduleDraftSchema,
  scheduleProblems,
  type DraftProblem,
} from './schedule-draft';
import { timetableOf } from './timetable';

const DraftSchema = v.object({
  ...v.omit(MedicationSchema, ['id', 'trackFrom', 'hidden']).entries,
  ...ScheduleDraftSchema.entries,
  countFrom: v.picklist(['added', 'start']),
  /** When a changed schedule takes effect. A correction replaces the one that was opened. */
  applies: v.picklist(['now', 'date', 'correction']),
  stepDate: LocalDateSchema,
});
export type MedicationDraft = v.InferOutput<typeof DraftSchema>;

/** What the form was opened on. */
export interface MedicationEdit {
  plan: MedicationPlan;
  /** The version that filled the form. If the schedule is left alone, no version is written. */
  opened: MedicationVersion;
  purpose: 'details' | 'newStep' | 'step';
}

export function medicationDraftOf(edit: MedicationEdit | null, moment: Moment): MedicationDraft {
  const tomorrow = addDays(moment.today, 1);
  if (!edit) {
    const details = { name: '', instructions: null, endDate: null, remindersOn: true, homeZone: null };
    const timing = { startDate: moment.today, stepDate: tomorrow };
    return { ...NEW_SCHEDULE, ...details, ...timing, countFrom: 'added', applies: 'now' };
  }
  const { id, trackFrom, hidden, ...details } = edit.plan.medication;
  const openedFrom = laterOf(dateOfPlanTime(edit.opened.startsAt), details.startDate);
  return {
    ...scheduleDraftOf(edit.opened.regimen, moment.today),
    ...details,
    countFrom: 'added',
    applies: edit.purpose === 'details' ? 'now' : 'date',
    stepDate: edit.purpose === 'step' ? openedFrom : laterOf(tomorrow, addDays(openedFrom, 1)),
  };
}

export function changesSchedule(draft: MedicationDraft, edit: MedicationEdit, moment: Moment): boolean {
  const { regimen } = edit.opened;
  return edit.purpose !== 'details' || !deepEqual(regimenOfDraft(draft, regimen, moment.today), regimen);
}

/** When the draft's schedule takes effect. */
export function startOfSchedule(
  draft: MedicationDraft,
  edit: MedicationEdit | null,
  moment: Moment,
): PlanTime {
  if (!edit) return planTime(earlierOf(draft.startDate, moment.today));
  if (draft.applies === 'date') return planTime(draft.stepDate);
  return draft.applies === 'now' ? startOfChangeNow(edit.plan, moment) : edit.opened.startsAt;
}

function stepProblem(draft: MedicationDraft, edit: MedicationEdit, moment: Moment): string | null {
  const startsAt = planTime(draft.stepDate);
  if (draft.stepDate <= draft.startDate) return 'Choose a day after the first day of this medicine.';
  if (edit.purpose === 'step' && startsAt === edit.opened.startsAt) return null;
  if (edit.plan.versions.some((version) => version.startsAt === startsAt)) {
    return 'Another step already starts on this day.';
  }
  const isBeforeCurrent = startsAt < currentVersion(edit.plan, moment).startsAt;
  return isBeforeCurrent ? 'Choose a day after the current schedule began.' : null;
}

function draftProblems(draft: MedicationDraft, edit: MedicationEdit | null, moment: Moment): DraftProblem[] {
  const problems = scheduleProblems(draft);
  const isStep = edit !== null && draft.applies === 'date' && changesSchedule(draft, edit, moment);
  const stepMessage = isStep && stepProblem(draft, edit, moment);
  if (stepMessage) problems.push({ path: ['stepDate'], message: stepMessage });
  if (draft.endDate !== null && draft.endDate < draft.startDate) {
    problems.push({ path: ['endDate'], message: 'The last day is before the first day.' });
  } else if (isStep && draft.endDate !== null && draft.endDate < draft.stepDate) {
    problems.push({ path: ['endDate'], message: 'The last day is before this step starts.' });
  }
  return problems;
}

export function medicationDraftSchema(
  edit: MedicationEdit | null,
  moment: Moment,
): v.GenericSchema<MedicationDraft> {
  return v.pipe(
    DraftSchema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      for (const { path, message } of draftProblems(dataset.value, edit, moment)) {
        const [first, ...rest] = path.map((key): v.UnknownPathItem => ({
          type: 'unknown',
          origin: 'value',
          input: null,
          key,
          value: null,
        }));
        addIssue({ message, path: first && [first, ...rest] });
      }
    }),
  );
}

/** The time from which the app has known of a medication, if the plan has doses before it. */
export function addedAfterDoses(
  plan: MedicationPlan,
  before: Medication | null,
  moment: Moment,
): PlanTime | null {
  const now = planTimeAt(plan.medication, moment);
  const added = before ? (before.trackFrom ?? earlierOf(planTime(before.startDate), now)) : now;
  const limit = minuteOfPlanTime(added);
  const timetable = timetableOf(plan);
  for (let day = dayNumber(plan.medication.startDate); day * DAY_MINUTES < limit; day++) {
    if (timetable.slotsOn(day).some(({ minute }) => day * DAY_MINUTES + minute < limit)) return added;
  }
  return null;
}

/** Moving the last day of a finished course must not turn the days since into missed doses. */
export function gapSinceEnd(medication: Medication, moment: Moment): Interruption[] {
  const now = planTimeAt(medication, moment);
  if (medication.endDate === null || medication.endDate >= dateOfPlanTime(now)) return [];
  const startsAt = planTime(addDays(medication.endDate, 1));
  return [
    { id: `${medication.id}:${startsAt}`, medicationId: medication.id, kind: 'stop', startsAt, endsAt: now },
  ];
}

function revisedSchedule(draft: MedicationDraft, edit: MedicationEdit, moment: Moment): MedicationPlan {
  const { plan, opened, purpose } = edit;
  if (!changesSchedule(draft, edit, moment)) return plan;
  const startsAt = startOfSchedule(draft, edit, moment);
  const from = laterOf(dateOfPlanTime(startsAt), draft.startDate);
  const revised = withVersion(plan, startsAt, regimenOfDraft(draft, versionAt(plan, startsAt).regimen, from));
  const wasMoved = purpose === 'step' && opened.startsAt !== startsAt;
  const [first, ...later] = revised.versions;
  return { ...revised, versions: [first, ...later.filter(({ id }) => !wasMoved || id !== opened.id)] };
}

/** The plan that saving a valid draft gives. The form's preview and the save both use it. */
export function planOfDraft(
  id: string,
  draft: MedicationDraft,
  edit: MedicationEdit | null,
  moment: Moment,
): MedicationPlan {
  const { name, instructions, startDate, endDate, remindersOn, homeZone } = draft;
  const before = edit?.plan.medication ?? null;
  const details = { id, name, instructions, startDate, endDate, remindersOn, homeZone };
  const medication = { ...details, trackFrom: null, hidden: before?.hidden ?? false };

  let plan: MedicationPlan;
  if (edit) {
    const isRunningAgain = endDate === null || endDate >= moment.today;
    const gap = isRunningAgain ? gapSinceEnd(edit.plan.medication, moment) : [];
    const { versions, interruptions } = revisedSchedule(draft, edit, moment);
    plan = { medication, versions, interruptions: [...interruptions, ...gap] };
  } else {
    const startsAt = startOfSchedule(draft, null, moment);
    const regimen = regimenOfDraft(draft, null, startDate);
    const version = { id: versionId(id, startsAt), medicationId: id, startsAt, regimen };
    plan = { medication, versions: [version], interruptions: [] };
  }
  const trackFrom = draft.countFrom === 'added' ? addedAfterDoses(plan, before, moment) : null;
  return { ...plan, medication: { ...medication, trackFrom } };
}
