import type { ReactElement, ReactNode } from 'react';
import type { Problem } from '@/core/import';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';

export const IMPORT_TITLE = 'Import a file';

export interface PreviewProps {
  fileName: string;
  onCancel(): void;
  onImported(): void;
}

interface PreviewScreenProps extends Omit<PreviewProps, 'onImported'> {
  /** What the main button does: import, wait for an answer, or leave because the file offers nothing. */
  state: 'ready' | 'waiting' | 'saving' | 'nothing-new';
  onImport(): void;
  children: ReactNode;
}

export function PreviewScreen({
  fileName,
  state,
  onCancel,
  onImport,
  children,
}: PreviewScreenProps): ReactElement {
  const footer =
    state === 'nothing-new' ? (
      <Button label="Close" onPress={onCancel} />
    ) : (
      <Row equal>
        <Button label="Cancel" variant="card" disabled={state === 'saving'} onPress={onCancel} />
        <Button label="Import" disabled={state === 'waiting'} busy={state === 'saving'} onPress={onImport} />
      </Row>
    );
  return (
    <Screen title={IMPORT_TITLE} subtitle={fileName} onBack={onCancel} footer={footer}>
      {children}
    </Screen>
  );
}

export function describeProblem({ line, reason }: Problem): { heading: string; detail: string } {
  return { heading: `Line ${line}`, detail: reason };
}
