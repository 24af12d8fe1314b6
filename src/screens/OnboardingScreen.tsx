import type { ReactElement } from 'react';
import { Onboarding } from '../features/onboarding/Onboarding';

export function OnboardingScreen(): ReactElement {
  return <Onboarding />;
}
