import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { newRecoveryCode } from '@/core/sync/recovery-code';
import { WebDavAccountSchema, type WebDavAccount } from '@/core/sync/webdav-account';
import { causeOf } from '@/core/wording';
import { checkServer, connectWebDav } from '@/data/sync/choices';
import { cipher } from '@/platform/cipher';
import { useCloseGuard } from '@/state/leave-guard';
import { useServices } from '@/state/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { Screen } from '@/ui/Screen';
import { AccountStep } from './AccountStep';
import { CodeStep } from './CodeStep';
import { applyChoice, deviceOf } from './device';
import { RecoveryCode } from './RecoveryCode';

type Step = { is: 'account' } | { is: 'show-code' | 'confirm-code' | 'enter-code'; account: WebDavAccount };

const BLANK: WebDavAccount = { address: '', username: '', password: '' };

export function ServerSetUp({
  account = BLANK,
  onDone,
}: {
  account?: WebDavAccount;
  onDone(): void;
}): ReactElement {
  const services = useServices();
  const feedback = useFeedback();
  const form = useForm({
    resolver: valibotResolver(WebDavAccountSchema),
    defaultValues: { ...account, password: '' },
  });
  const [step, setStep] = useState<Step>({ is: 'account' });
  // Made once, so that going back and forth never changes a code that is already written down.
  const [newCode] = useState(() => newRecoveryCode(cipher.randomBytes));
  const cancel = useCloseGuard(form.formState.isDirty, onDone);

  const connect = async (checked: WebDavAccount, recoveryCode: string): Promise<void> => {
    await applyChoice(services, ({ engine }) => connectWebDav(engine, { account: checked, recoveryCode }));
    feedback.announce('Connected');
    onDone();
  };

  const signIn = form.handleSubmit(async (typed) => {
    try {
      const code = await checkServer(deviceOf(services).engine, typed);
      if (code.need === 'none') await connect(typed, code.recoveryCode);
      else setStep({ is: code.need === 'new' ? 'show-code' : 'enter-code', account: typed });
    } catch (error) {
      form.setError('root', { message: causeOf(error) });
    }
  });

  if (step.is === 'account') return <AccountStep form={form} onSubmit={signIn} onBack={cancel} />;
  if (step.is === 'show-code') {
    return (
      <Screen
        title="Your recovery code"
        onBack={() => setStep({ is: 'account' })}
        footer={<Button label="I’ve saved it" onPress={() => setStep({ ...step, is: 'confirm-code' })} />}
      >
        <Card title="Write this down, or save it">
          <RecoveryCode code={newCode} />
        </Card>
      </Screen>
    );
  }
  const isNew = step.is === 'confirm-code';
  return (
    <CodeStep
      expected={isNew ? newCode : null}
      onSubmit={(code) => connect(step.account, code)}
      onBack={() => setStep(isNew ? { ...step, is: 'show-code' } : { is: 'account' })}
    />
  );
}
