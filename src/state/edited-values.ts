/** The part of a form that the person changed. The rest keeps whatever sync has brought since the form opened. */
export function editedValues<Values extends object>(
  entered: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const edited = Object.entries(entered).filter(([field]) => dirtyFields[field as keyof Values]);
  return Object.fromEntries(edited) as Partial<Values>;
}
