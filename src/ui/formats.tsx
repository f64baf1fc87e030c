import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Formats } from '@/core/time';

const FormatsContext = createContext<Formats | null>(null);

export function FormatsProvider({
  formats,
  children,
}: {
  formats: Formats;
  children: ReactNode;
}): ReactElement {
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('useFormats needs a FormatsProvider above it.');
  return formats;
}
