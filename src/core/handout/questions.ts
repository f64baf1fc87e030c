import { amountOf, amountText, MAX_SETS, type Amount } from '@/core/exercises';
import type { HandoutExercise, Stage } from './sheet/exercises';
import { hasClearFrequency, hasReps, without, type Facts } from './facts';

export interface Choice {
  label: string;
  facts: Facts;
}

export interface Question {
  topic: 'pair' | 'bareTimes' | 'unclearFrequency' | 'hours';
  prompt: string;
  choices: Choice[];
}

const aDay = (times: number): Facts => ({ timesPerDay: amountOf(times) });
const aWeek = (times: number): Facts => ({ timesPerWeek: amountOf(times) });
const AS_NEEDED: Choice = { label: 'As needed', facts: { asNeeded: true } };
const ONCE_A_DAY: Choice = { label: 'Once a day', facts: aDay(1) };
const EVERY_OTHER_DAY: Choice = { label: 'Every other day', facts: { everyDays: 2 } };
const USUAL_FREQUENCIES: Choice[] = [
  ONCE_A_DAY,
  { label: 'Twice a day', facts: aDay(2) },
  { label: '3 times a day', facts: aDay(3) },
  EVERY_OTHER_DAY,
  { label: '3 days a week', facts: aWeek(3) },
  AS_NEEDED,
];

/** Offered for the person to change or confirm. */
export const USUAL_HOURS = { first: '08:00', last: '20:00' };
const HOURS_QUESTION: Question = {
  topic: 'hours',
  prompt: 'Do these rounds count in your percentage?',
  choices: [
    { label: 'Count every round', facts: { hours: USUAL_HOURS } },
    { label: 'Reminder only, not counted', facts: { hours: USUAL_HOURS, reminderOnly: true } },
  ],
};

function daysAWeek(...counts: number[]): Choice[] {
  return counts.map((count) => ({
    label: count === 7 ? 'Every day' : `${count} days a week`,
    facts: aWeek(count),
  }));
}

/** The readings that each piece of shorthand is known to get. */
function readingsOf(written: string): Choice[] {
  const text = written.toLowerCase().replace(/[.-]/g, '');
  const sevenths = Number(/^([1-6])\/7$/.exec(text)?.[1]);
  if (sevenths)
    return [
      ...daysAWeek(sevenths),
      { label: `Daily for ${sevenths} days`, facts: { daily: true, lengthInDays: sevenths } },
    ];
  if (/^(biw|fortnightly)/.test(text))
    return [
      { label: 'Twice a week', facts: aWeek(2) },
      { label: 'Every two weeks', facts: { everyDays: 14 } },
    ];
  if (/^(od|qd|qod)$/.test(text))
    return [ONCE_A_DAY, { label: '4 times a day', facts: aDay(4) }, EVERY_OTHER_DAY];
  if (/^most/.test(text)) return daysAWeek(4, 5, 6, 7);
  if (/week|days|tiw/.test(text)) return daysAWeek(2, 3, 4, 5);
  return USUAL_FREQUENCIES;
}

function pairQuestion([a, b]: [Amount, Amount]): Question {
  const choice = (sets: Amount, reps: Amount): Choice => ({
    label: `${amountText(sets)} sets of ${amountText(reps)}`,
    facts: { sets, reps },
  });
  const choices = [choice(b, a), choice(a, b)].filter(
    ({ facts }) => (facts.sets?.max ?? facts.sets?.min ?? 0) <= MAX_SETS,
  );
  return { topic: 'pair', prompt: `Which does “${amountText(a)} × ${amountText(b)}” mean?`, choices };
}

function bareTimesQuestion(times: Amount, facts: Facts): Question {
  const count = amountText(times);
  const choices = [
    !hasReps(facts) && { label: `${count} reps`, facts: { reps: times } },
    !facts.sets && { label: `${count} sets`, facts: { sets: times } },
    !facts.timesPerDay && { label: `${count} times a day`, facts: { timesPerDay: times } },
    !hasClearFrequency(facts) &&
      (times.max ?? times.min) <= 7 && { label: `${count} times a week`, facts: { timesPerWeek: times } },
  ].filter((choice) => choice !== false);
  return {
    topic: 'bareTimes',
    prompt: `What does “${count}x” count?`,
    choices: [...choices, { label: 'None of these', facts: {} }],
  };
}

function frequencyQuestion(facts: Facts, keepsSchedule: boolean): Question | null {
  const { unclearFrequency: written, maxPerDay } = facts;
  const question = (prompt: string, choices: Choice[]): Question => ({
    topic: 'unclearFrequency',
    prompt,
    choices,
  });
  const daysAreOpen =
    /days|week|\/7/i.test(written ?? '') && !facts.timesPerWeek && !facts.weekdays && !facts.everyDays;
  if (written && (daysAreOpen || !hasClearFrequency(facts)))
    return question(`How often is “${written}”?`, readingsOf(written));
  if (hasClearFrequency(facts) || facts.bareTimes) return null;
  if (maxPerDay)
    return question('The text gives only a maximum. How often?', [
      AS_NEEDED,
      ...USUAL_FREQUENCIES.slice(0, Math.min(3, maxPerDay)),
    ]);
  return keepsSchedule ? null : question('How often? The text does not say.', USUAL_FREQUENCIES);
}

function questionsOfStage({ facts }: Stage, keepsSchedule: boolean): Question[] {
  const needsHours = facts.everyMinutes && !facts.hours && !facts.timesPerDay && !facts.namedRounds;
  return [
    facts.pair && pairQuestion(facts.pair),
    facts.bareTimes && bareTimesQuestion(facts.bareTimes, facts),
    frequencyQuestion(facts, keepsSchedule),
    needsHours && HOURS_QUESTION,
  ].filter((question) => !!question);
}

/** `keepsSchedule` where the exercise has a schedule already, which a text that names none leaves alone. */
export function questionsAbout({ stages }: HandoutExercise, keepsSchedule: boolean): Question[] {
  const questions = stages.flatMap((stage) => questionsOfStage(stage, keepsSchedule));
  return [...new Map(questions.map((question) => [question.prompt, question])).values()];
}

/** The answer goes to every stage that raised the question. */
function answered(exercise: HandoutExercise, question: Question, answer: Choice): HandoutExercise {
  const settle = (stage: Stage): Stage =>
    questionsOfStage(stage, false).some(({ prompt }) => prompt === question.prompt)
      ? { ...stage, facts: { ...without(stage.facts, question.topic), ...answer.facts } }
      : stage;
  const [first, ...later] = exercise.stages;
  return { ...exercise, stages: [settle(first), ...later.map(settle)] };
}

export interface Asked {
  question: Question;
  answer: Choice | null;
}

/** One answer can raise the next question: "3x" meant sets, so how often? `answers` are by prompt. */
export function withAnswers(
  exercise: HandoutExercise,
  answers: Record<string, Choice | undefined>,
  keepsSchedule: boolean,
  asked: Asked[] = [],
): { exercise: HandoutExercise; asked: Asked[] } {
  const question = questionsAbout(exercise, keepsSchedule).find(({ prompt }) =>
    asked.every((earlier) => earlier.question.prompt !== prompt),
  );
  if (!question) return { exercise, asked };
  const answer = answers[question.prompt] ?? null;
  const settled = answer ? answered(exercise, question, answer) : exercise;
  return withAnswers(settled, answers, keepsSchedule, [...asked, { question, answer }]);
}
