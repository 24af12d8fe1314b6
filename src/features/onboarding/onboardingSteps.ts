import type { Runtime } from '../../runtime/createRuntime';
import { LOGO_CURVE } from '../soundDrawing';
import type { SoundCurve } from '../soundDrawing/curveGeometry';

export interface OnboardingContext {
  readonly runtime: Runtime;
  showNextStep(): void;
  openSignIn(): void;
  completeOnboarding(): void;
}

export interface OnboardingAction {
  readonly label: string;
  run(context: OnboardingContext): void | Promise<void>;
}

export interface OnboardingStep {
  readonly title: string;
  readonly explanation: string;
  readonly curve: SoundCurve;
  readonly primaryAction: OnboardingAction;
  readonly secondaryAction?: OnboardingAction;
}

/** App Review rejects a permission explanation that can be skipped or whose action says "Allow". */
function createPermissionAction(
  requestPermission: (runtime: Runtime) => Promise<unknown>,
): OnboardingAction {
  return {
    label: 'Continue',
    // Neither a refusal nor a failed prompt blocks onboarding: Connect and the tuner ask again.
    run: ({ runtime, showNextStep }) => requestPermission(runtime).then(showNextStep, showNextStep),
  };
}

export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    title: 'Versine',
    explanation: 'Play your Bluetooth instrument through your phone, at home or on stage.',
    curve: { ...LOGO_CURVE, traceCount: 22 },
    primaryAction: { label: 'Begin', run: context => context.showNextStep() },
  },
  {
    title: 'Bluetooth',
    explanation:
      'Versine uses Bluetooth to find your instrument and hear what you play. Your phone asks next.',
    curve: { symmetryOrder: 9, amplitudes: [1, 0.16], traceCount: 18, twistRadians: 0 },
    primaryAction: createPermissionAction(runtime => runtime.bluetoothStatus.requestPermission()),
  },
  {
    title: 'Microphone',
    explanation:
      'Only the tuner listens, and only while you look at it. Nothing is recorded or sent.',
    curve: { symmetryOrder: 3, amplitudes: [1, 0.48, 0.16], traceCount: 20, twistRadians: 0.3 },
    primaryAction: createPermissionAction(runtime =>
      runtime.platform.permissions.requestPermission('microphone'),
    ),
  },
  {
    title: 'Your sounds',
    explanation:
      'Sign in to keep your sounds and setups on every phone. As a guest you can do everything but buy packs.',
    curve: { symmetryOrder: 7, amplitudes: [1, 0.3, -0.07], traceCount: 18, twistRadians: 0.15 },
    primaryAction: { label: 'Sign in', run: context => context.openSignIn() },
    secondaryAction: { label: 'Continue as guest', run: context => context.completeOnboarding() },
  },
];
