import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Program } from '@/core/exercises';
import { ProgramFormSchema, type ProgramFields } from '@/core/exercises/program-form';
import { readConditions } from '@/data/conditions';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';

export type ProgramForm = UseFormReturn<ProgramFields>;

const NEW_PROGRAM = {
  name: 'My exercises',
  prescribedBy: null,
  conditionId: null,
  endDate: null,
  trackFrom: null,
  remindersOn: false,
};

export function useProgramForm(saved: Program | null): ProgramForm {
  const today = useToday();
  const form = useForm<ProgramFields>({
    defaultValues: saved ?? { ...NEW_PROGRAM, startDate: today },
    resolver: valibotResolver(ProgramFormSchema),
  });
  // A report for a condition holds only its own programs, so a new one joins the only condition there is.
  const [only, another] = (useRead(readConditions) ?? []).filter(({ endDate }) => endDate === null);
  const conditionId = saved || another ? undefined : only?.id;
  const { reset } = form;
  useEffect(() => {
    if (conditionId) reset((values) => ({ ...values, conditionId }));
  }, [conditionId, reset]);
  return form;
}
