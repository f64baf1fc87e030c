import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Program } from '@/core/exercises';
import { ProgramFormSchema, type ProgramFields } from '@/core/exercises/program-form';
import { useToday } from '@/state/moment';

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
  return useForm<ProgramFields>({
    defaultValues: saved ?? { ...NEW_PROGRAM, startDate: today },
    resolver: valibotResolver(ProgramFormSchema),
  });
}
