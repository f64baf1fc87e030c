import { useController, type FieldPath, type FieldPathValue } from 'react-hook-form';
import type { MedicationDraft } from '@/core/medications';
import { bound } from '@/ui/bound';

/** One field of the medication form that is provided above. */
export function useDraftField<Name extends FieldPath<MedicationDraft>>(
  name: Name,
): ReturnType<typeof bound<FieldPathValue<MedicationDraft, Name>>> {
  return bound(useController<MedicationDraft, Name>({ name }));
}
