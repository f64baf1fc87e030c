import * as v from 'valibot';
import type { Moment } from '../time';
import { DoseTextSchema, SupplyCountSchema, UnitsSchema, type MedicationPlan, type Regimen } from './model';
import { remainingVersions } from './plan';
import type { Supply } from './supply';

const USUAL_WARNING_DAYS = 7;

export const SupplyDraftSchema = v.object({
  ...v.pick(SupplyCountSchema, ['quantity', 'warnDays']).entries,
  /** How much of the supply each different dose uses. */
  uses: v.array(v.object({ dose: DoseTextSchema, units: UnitsSchema })),
});
export type SupplyDraft = v.InferOutput<typeof SupplyDraftSchema>;

export function supplyDraftOf(
  plan: MedicationPlan,
  supply: Supply | null,
  moment: Moment,
): Partial<SupplyDraft> {
  const amounts = remainingVersions(plan, moment).flatMap(({ regimen }): SupplyDraft['uses'] =>
    regimen.asNeeded ? [regimen] : regimen.slots,
  );
  const uses = amounts
    .filter(({ dose }, index) => amounts.findIndex((other) => other.dose === dose) === index)
    .map(({ dose, units }) => ({ dose, units }));
  return { quantity: supply?.left, warnDays: supply?.count.warnDays ?? USUAL_WARNING_DAYS, uses };
}

export function withUnits(regimen: Regimen, uses: SupplyDraft['uses']): Regimen {
  const unitsOf = ({ dose, units }: SupplyDraft['uses'][number]): number =>
    uses.find((use) => use.dose === dose)?.units ?? units;
  return regimen.asNeeded
    ? { ...regimen, units: unitsOf(regimen) }
    : { ...regimen, slots: regimen.slots.map((slot) => ({ ...slot, units: unitsOf(slot) })) };
}
