interface ControlledField<Value> {
  field: { value: Value; onChange(value: Value): void };
  fieldState: { error?: { message?: string } };
}

/** A form controller's state as the props that every field here takes. */
export function bound<Value>({ field, fieldState }: ControlledField<Value>): {
  value: Value;
  onChange(value: Value): void;
  error?: string;
} {
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
