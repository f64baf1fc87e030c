import { deepEqual } from 'fast-equals';
import { versionOn, type ExerciseDraft, type ExercisePlan, type ExerciseValue } from '@/core/exercises';
import type { LocalDate } from '@/core/time';
import { calendarOf, datesOf, type Calendar } from './dates';
import { planNamed, planResembling, type Mention } from './matching';
import { withAnswers, type Asked, type Choice } from './questions';
import type { Handout } from './read';
import type { HandoutExercise } from './sheet/exercises';

/** What the person has said about one item of the preview. */
export interface Decision {
  /** By the question's prompt. */
  answers?: Record<string, Choice | undefined>;
  /** By stage of the text, which stays the same when the dates change. */
  edits?: Record<number, ExerciseValue>;
  isLeftOut?: boolean;
  /** The exercise of the program that the text means, or null for none of them. */
  meantId?: string | null;
}

/** One item of the preview: what saving would do. */
export interface Proposal {
  key: string;
  /** `over` if its weeks have passed, and `absent` if it is to end an exercise that the program lacks. */
  action: 'add' | 'update' | 'keep' | 'end' | 'over' | 'absent';
  written: string;
  /** Its versions are empty unless there is something to prescribe. */
  draft: ExerciseDraft;
  /** For each version, the stage of the text that it came from. */
  stageOfVersion: number[];
  plan: ExercisePlan | null;
  /** Set where the text's name is not exactly the program's. Undecided while no exercise resembles it. */
  match: 'exact' | 'chosen' | 'undecided';
  /** The text gave a hold no unit. */
  holdUnitAssumed: boolean;
  asked: Asked[];
  isLeftOut: boolean;
}

export interface Target {
  /** The day from which the text applies. */
  start: LocalDate;
  weekOne: LocalDate;
  /** The current exercises of the program to change. None for a new program. */
  plans: ExercisePlan[];
}

type Matched = Pick<Proposal, 'plan' | 'match'>;

/** A name that differs is looked for only where the text says that it changes an exercise. */
function matched(
  mention: Mention,
  isChange: boolean,
  { meantId }: Decision,
  { plans, start }: Target,
): Matched {
  const named = planNamed(mention, plans, start);
  if (named || !isChange || plans.length === 0) return { plan: named, match: 'exact' };
  if (meantId !== undefined)
    return { plan: plans.find(({ exercise }) => exercise.id === meantId) ?? null, match: 'chosen' };
  const plan = planResembling(mention, plans);
  return { plan, match: plan ? 'chosen' : 'undecided' };
}

function actionOf(
  { name, videoLink, until, versions, photos }: ExerciseDraft,
  plan: ExercisePlan | null,
): Proposal['action'] {
  if (versions.length === 0) return 'over';
  if (!plan) return 'add';
  if (photos?.length) return 'update';
  const isSame = versions.every(({ effectiveFrom, prescription }) =>
    deepEqual(prescription, versionOn(plan, effectiveFrom).prescription),
  );
  const { exercise } = plan;
  return isSame && deepEqual([name, videoLink, until], [exercise.name, exercise.videoLink, exercise.until])
    ? 'keep'
    : 'update';
}

function prescribed(
  read: HandoutExercise,
  plan: ExercisePlan | null,
  { answers = {}, edits = {} }: Decision,
  calendar: Calendar,
): Omit<Proposal, keyof Matched | 'key' | 'isLeftOut'> {
  const { exercise, asked } = withAnswers(read, answers, plan !== null);
  const dated = datesOf(exercise, calendar, plan ? versionOn(plan, calendar.start).prescription : undefined);
  const [edit] = Object.values(edits);
  const { name, videoLink } = edit ?? plan?.exercise ?? { name: read.name, videoLink: null };
  const editsInUse = dated.stageOfVersion.map((stage) => edits[stage]);
  const draft = {
    name,
    videoLink,
    photos: edit?.photos,
    until: dated.until ?? plan?.exercise.until ?? null,
    versions: dated.versions.map((version, index) => ({
      ...version,
      prescription: editsInUse[index]?.prescription ?? version.prescription,
    })),
  };
  // The form shows every value, so saving it settles whatever the text left open.
  const isSettled = editsInUse.every(Boolean);
  return {
    action: actionOf(draft, plan),
    written: read.written,
    stageOfVersion: dated.stageOfVersion,
    draft,
    holdUnitAssumed: !isSettled && exercise.stages.some(({ facts }) => facts.holdUnitAssumed),
    asked: isSettled ? [] : asked,
  };
}

/** What saving a text would do, given what the person has decided so far. Each exercise is changed at most once. */
export function proposalsOf(
  handout: Handout,
  target: Target,
  decisions: Record<string, Decision>,
): Proposal[] {
  const calendar = calendarOf(handout.exercises, target.start, target.weekOne);
  const taken = new Set<ExercisePlan | null>();
  const claim = (
    key: string,
    mention: Mention,
    isChange: boolean,
  ): Matched & Pick<Proposal, 'key' | 'isLeftOut'> => {
    const decision = decisions[key] ?? {};
    const found = matched(mention, isChange, decision, {
      ...target,
      plans: target.plans.filter((plan) => !taken.has(plan)),
    });
    if (!decision.isLeftOut) taken.add(found.plan);
    return { ...found, key, isLeftOut: decision.isLeftOut ?? false };
  };

  const endings = handout.ended.map(({ name, written }, index): Proposal => {
    const claimed = claim(`ended-${index}`, { name }, true);
    const draft = { name: claimed.plan?.exercise.name ?? name, videoLink: null, until: null, versions: [] };
    return {
      ...claimed,
      action: claimed.plan ? 'end' : 'absent',
      written,
      draft,
      stageOfVersion: [],
      holdUnitAssumed: false,
      asked: [],
    };
  });
  const prescriptions = handout.exercises.map((read, index): Proposal => {
    const claimed = claim(
      `exercise-${index}`,
      { name: read.name, side: read.stages[0].facts.side },
      read.change === 'update',
    );
    return { ...claimed, ...prescribed(read, claimed.plan, decisions[claimed.key] ?? {}, calendar) };
  });
  return [...endings, ...prescriptions];
}

export function needsAnswer({ isLeftOut, action, match, asked }: Proposal): boolean {
  return (
    !isLeftOut && action !== 'over' && (match === 'undecided' || asked.some(({ answer }) => answer === null))
  );
}

/** The decisions that would give one exercise's answers to the others that were asked the same. */
export function sharedAnswers(
  from: Proposal,
  all: Proposal[],
  decisions: Record<string, Decision>,
): Record<string, Decision> {
  const given = new Map(
    from.asked.flatMap(({ question, answer }) => (answer ? [[question.prompt, answer]] : [])),
  );
  const shared: Record<string, Decision> = {};
  for (const { key, asked, isLeftOut } of given.size > 0 ? all : []) {
    const prompts = asked
      .filter(({ question, answer }) => !answer && given.has(question.prompt))
      .map(({ question }) => question.prompt);
    const answers = Object.fromEntries(prompts.map((prompt) => [prompt, given.get(prompt)]));
    if (prompts.length > 0 && !isLeftOut)
      shared[key] = { ...decisions[key], answers: { ...decisions[key]?.answers, ...answers } };
  }
  return shared;
}

export function changesProgram({ isLeftOut, action }: Proposal): boolean {
  return !isLeftOut && (action === 'add' || action === 'update' || action === 'end');
}
