import { useState, type ReactElement } from 'react';
import { ConditionStep } from './ConditionStep';
import { NoticeStep } from './NoticeStep';
import { PermissionsStep } from './PermissionsStep';

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState<'notice' | 'condition' | 'permissions'>('notice');
  switch (step) {
    case 'notice':
      return <NoticeStep onDone={() => setStep('condition')} />;
    case 'condition':
      return <ConditionStep onDone={() => setStep('permissions')} />;
    case 'permissions':
      return <PermissionsStep onBack={() => setStep('condition')} />;
  }
}
