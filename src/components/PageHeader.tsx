import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  layout,
  MAX_FONT_SCALES,
  spacing,
  typography,
  useColors,
  useIsCompactLayout,
} from '../theme';
import { AppText } from './AppText';
import { TextAction } from './TextAction';

const DRAWING_SIZE = 80;
const COMPACT_DRAWING_SIZE = 56;
const BACK_ACTION_WIDTH = 56;

interface PageHeaderProps {
  /** Returns the drawing for a square of `size`. */
  renderDrawing?: (size: number) => ReactNode;
  overline: string;
  title: string;
  /** A string is set as a label. */
  status?: ReactNode;
  onBack?: () => void;
  backLabel?: string;
}

export function PageHeader({
  renderDrawing,
  overline,
  title,
  status,
  onBack,
  backLabel = 'Back',
}: PageHeaderProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.label);
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View
        aria-hidden
        style={[
          styles.drawing,
          { borderColor: colors.divider },
          !isCompact && styles.drawingColumn,
        ]}
      >
        {renderDrawing?.(isCompact ? COMPACT_DRAWING_SIZE : DRAWING_SIZE)}
      </View>
      <View style={styles.text}>
        <AppText
          variant="label"
          tone="secondary"
          numberOfLines={1}
          style={onBack && { marginRight: BACK_ACTION_WIDTH * labelScale }}
        >
          {overline}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={isCompact ? 1 : 2}
        >
          {title}
        </AppText>
        {typeof status === 'string' ? (
          <AppText variant="label" tone="secondary" numberOfLines={2}>
            {status}
          </AppText>
        ) : (
          status
        )}
      </View>
      {onBack && (
        <TextAction
          label={backLabel}
          leadingIcon="chevronLeft"
          onPress={onBack}
          style={[
            styles.back,
            { minHeight: 2 * spacing.md + typography.label.lineHeight * labelScale },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.lg },
  compactHeader: { paddingBottom: spacing.md },
  drawing: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: layout.formRuleOffset - layout.labelColumnWidth,
    borderRightWidth: layout.ruleWidth,
  },
  drawingColumn: { width: layout.formRuleOffset + layout.ruleWidth, minHeight: DRAWING_SIZE },
  text: {
    flex: 1,
    gap: spacing.sm,
    paddingLeft: layout.valueColumnOffset - layout.formRuleOffset - layout.ruleWidth,
  },
  back: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end' },
});
