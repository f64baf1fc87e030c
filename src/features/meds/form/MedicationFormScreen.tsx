import { useState, type ReactElement } from 'react';
import {
  currentVersion,
  upcomingVersions,
  type MedicationEdit,
  type MedicationPlan,
} from '@/core/medications';
import type { Moment } from '@/core/time';
import { readMedicationPlan, readSupplies } from '@/data/medications';
import type { Db } from '@/data/store';
import { useRead } from '@/state/read';
import type { ScreenProps } from '@/state/routes';
import { Gone } from '@/ui/Gone';
import { MedicationForm, type MedicationFormProps } from './MedicationForm';

function editOf(plan: MedicationPlan, step: string | undefined, moment: Moment): MedicationEdit | null {
  if (!step) return { plan, opened: currentVersion(plan, moment), purpose: 'details' };
  if (step === 'new') return { plan, opened: plan.versions.at(-1) ?? plan.versions[0], purpose: 'newStep' };
  const opened = upcomingVersions(plan, moment).find(({ id }) => id === step);
  return opened ? { plan, opened, purpose: 'step' } : null;
}

async function readForm(db: Db, id?: string, step?: string): Promise<MedicationFormProps | null> {
  if (!id) return { edit: null, countsSupply: false };
  const plan = await readMedicationPlan(db, id);
  const edit = plan && editOf(plan, step, db.moment);
  return edit && { edit, countsSupply: (await readSupplies(db, [edit.plan])).length > 0 };
}

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>): ReactElement | null {
  const { id, step } = route.params ?? {};
  const form = useRead(readForm, id, step);
  // What the form was opened on must not change under it.
  const [opened, setOpened] = useState<MedicationFormProps>();
  if (form && !opened) setOpened(form);
  if (opened) return <MedicationForm {...opened} />;
  return form === null ? <Gone what={step ? 'Step' : 'Medicine'} /> : null;
}
