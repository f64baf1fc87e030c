import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ExercisePlan, ExerciseValue, Program } from '@/core/exercises';
import {
  countsInWeeks,
  currentPlans,
  likeliestProgram,
  proposalsOf,
  type Decision,
  type Handout,
  type Proposal,
  type Target,
} from '@/core/handout';
import { laterOf, type LocalDate } from '@/core/time';
import type { OpenPrograms } from '@/data/exercises';
import { useToday } from '@/state/moment';
import { useProgramForm, type ProgramForm } from '../program/program-form';

/** All that the person has chosen in the preview. */
interface Choices {
  /** Null for a new program. */
  programId: string | null;
  from: LocalDate;
  weekOne: LocalDate | null;
  decisions: Record<string, Decision>;
  endedIds: string[];
  added: ExerciseValue[];
}

export interface Preview extends Choices {
  /** The details of a new program. */
  form: ProgramForm;
  program: Program | null;
  target: Target;
  proposals: Proposal[];
  unmentioned: ExercisePlan[];
  asksWeekOne: boolean;
  choose(changed: Partial<Choices>): void;
}

export function usePreview(
  handout: Handout,
  { programs, plans }: OpenPrograms,
  givenId: string | undefined,
): Preview {
  const today = useToday();
  const form = useProgramForm(null);
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const [choices, setChoices] = useState<Choices>(() => ({
    programId: givenId ?? likeliestProgram(handout, currentPlans(plans, today)),
    from: today,
    weekOne: null,
    decisions: {},
    endedIds: [],
    added: [],
  }));
  const { programId, from, weekOne, decisions } = choices;
  const program = programs.find(({ id }) => id === programId) ?? null;
  const start = program ? laterOf(laterOf(from, today), program.startDate) : startDate;

  const target = useMemo((): Target => {
    const own = plans.filter((plan) => plan.program.id === programId);
    return { start, weekOne: weekOne ?? start, plans: currentPlans(own, start) };
  }, [plans, programId, start, weekOne]);
  const proposals = useMemo(() => proposalsOf(handout, target, decisions), [handout, target, decisions]);

  return {
    ...choices,
    form,
    program,
    target,
    proposals,
    unmentioned: target.plans.filter((plan) => !proposals.some((proposal) => proposal.plan === plan)),
    asksWeekOne: countsInWeeks(handout.exercises),
    choose: (changed) => setChoices((before) => ({ ...before, ...changed })),
  };
}
