import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Action } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';
import { OnboardingPage } from './OnboardingPage';
import { ONBOARDING_STEPS, type OnboardingAction, type OnboardingContext } from './onboardingSteps';

export function Onboarding(): ReactElement {
  const runtime = useRuntime();
  const { session, settings } = runtime;
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const isFocused = useIsFocused();
  const isSignedIn = useStore(session.store, state => state.account !== null);

  useEffect(() => {
    if (isFocused && isSignedIn) {
      void settings.update({ hasCompletedOnboarding: true });
    }
  }, [isFocused, isSignedIn, settings]);

  const context: OnboardingContext = {
    runtime,
    showNextStep: () => setStepIndex(stepIndex + 1),
    openSignIn: () => navigation.navigate('SignIn'),
    completeOnboarding: () => settings.update({ hasCompletedOnboarding: true }),
  };

  function bindAction({ label, run }: OnboardingAction): Action {
    return { label, onPress: () => run(context) };
  }

  const step = ONBOARDING_STEPS[stepIndex];
  return (
    <OnboardingPage
      step={step}
      progressLabel={`${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      footer={{
        primaryAction: bindAction(step.primaryAction),
        secondaryAction: step.secondaryAction && bindAction(step.secondaryAction),
      }}
    />
  );
}
