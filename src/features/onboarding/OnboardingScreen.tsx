import { useState, type ReactElement } from 'react';
import { NoticeStep } from './NoticeStep';
import { PermissionsStep } from './PermissionsStep';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'notice' | 'permissions'>('notice');
  return step === 'notice' ? (
    <NoticeStep onDone={() => setStep('permissions')} />
  ) : (
    <PermissionsStep onBack={() => setStep('notice')} />
  );
}
