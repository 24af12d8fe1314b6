import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Page, PageFooter, TextAction } from '../../components';
import type { PageFooterProps } from '../../components/PageFooter';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { layout, spacing } from '../../theme';
import { AnimatedCurve } from '../soundDrawing';
import type { OnboardingStep } from './onboardingSteps';

const MAX_DRAWING_HEIGHT_RATIO = 0.42;

interface OnboardingPageProps {
  step: OnboardingStep;
  progressLabel: string;
  footer: PageFooterProps;
  onBack?: () => void;
}

export function OnboardingPage({
  step,
  progressLabel,
  footer,
  onBack,
}: OnboardingPageProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  useHardwareBack(onBack);
  const drawingSize = Math.round(
    Math.min(width - 2 * spacing.xl, (height * MAX_DRAWING_HEIGHT_RATIO) / Math.max(1, fontScale)),
  );
  return (
    <Page footer={<PageFooter {...footer} />}>
      <View style={styles.topRow}>
        <AppText variant="label" tone="secondary">
          {progressLabel}
        </AppText>
        {onBack && <TextAction label="Back" leadingIcon="chevronLeft" onPress={onBack} />}
      </View>
      <View style={styles.drawing}>
        <AnimatedCurve key={step.title} curve={step.curve} size={drawingSize} />
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="display">
          {step.title}
        </AppText>
        <AppText tone="secondary">{step.explanation}</AppText>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  topRow: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Three lines of explanation fit, so the title stays in place from step to step.
  text: { minHeight: 150, gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
