import { useState, type ReactElement } from 'react';
import type { CodePurpose } from '../../account/AccountService';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CodeEntryForm } from './CodeEntryForm';
import { CodeRequestForm } from './CodeRequestForm';
import { SignInForm, type SignInReason } from './SignInForm';

type FlowStep = { name: 'signIn' } | { name: 'codeRequest' | 'codeEntry'; purpose: CodePurpose };

interface SignInFlowProps {
  startsWithSignUp: boolean;
  reason?: SignInReason;
  onClose: () => void;
}

/** Sign-in, sign-up and password reset. The typed address carries over from one form to the next. */
export function SignInFlow({ startsWithSignUp, reason, onClose }: SignInFlowProps): ReactElement {
  const { session } = useRuntime();
  const [email, setEmail] = useState(session.store.getState().account?.email ?? '');
  const [step, setStep] = useState<FlowStep>(
    startsWithSignUp ? { name: 'codeRequest', purpose: 'signUp' } : { name: 'signIn' },
  );

  function showStep(nextStep: FlowStep, typedEmail: string): void {
    setEmail(typedEmail);
    setStep(nextStep);
  }

  if (step.name === 'signIn') {
    return (
      <SignInForm
        initialEmail={email}
        reason={reason}
        onChooseCode={(purpose, typedEmail) =>
          showStep({ name: 'codeRequest', purpose }, typedEmail)
        }
        onSignedIn={onClose}
        onBack={onClose}
      />
    );
  }
  const { purpose } = step;
  if (step.name === 'codeRequest') {
    const isFirstStep = startsWithSignUp && purpose === 'signUp';
    return (
      <CodeRequestForm
        purpose={purpose}
        initialEmail={email}
        onCodeRequested={typedEmail => showStep({ name: 'codeEntry', purpose }, typedEmail)}
        onChooseSignIn={typedEmail => showStep({ name: 'signIn' }, typedEmail)}
        onBack={isFirstStep ? onClose : () => setStep({ name: 'signIn' })}
      />
    );
  }
  return (
    <CodeEntryForm
      purpose={purpose}
      email={email}
      onSignedIn={onClose}
      onBack={() => setStep({ name: 'codeRequest', purpose })}
    />
  );
}
