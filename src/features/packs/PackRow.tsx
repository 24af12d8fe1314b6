import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SoundPack } from '../../catalog/catalogTypes';
import { AppText, Icon, Touchable } from '../../components';
import { layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { PackControls } from './PackControls';
import { PackDrawing } from './PackDrawing';

const COMPACT_DRAWING_SIZE = 56;
const DRAWING_GAP = layout.formRuleOffset - layout.labelColumnWidth;

export function PackRow({ pack }: { pack: SoundPack }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const drawingSize = isCompact ? COMPACT_DRAWING_SIZE : layout.labelColumnWidth;
  const openPack = (): void => navigation.navigate('Pack', { packId: pack.id });
  return (
    <View style={styles.row}>
      <Touchable aria-hidden tabIndex={-1} onPress={openPack} style={styles.drawing}>
        <PackDrawing packId={pack.id} size={drawingSize} />
      </Touchable>
      <View style={[styles.details, { borderColor: colors.divider }]}>
        <Touchable aria-label={`${pack.name}. ${pack.description}`} onPress={openPack}>
          <View style={styles.title}>
            <AppText
              variant={isCompact ? 'heading' : 'title'}
              numberOfLines={2}
              style={styles.name}
            >
              {pack.name}
            </AppText>
            <Icon name="chevronRight" size={10} tone="secondary" />
          </View>
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {pack.description}
          </AppText>
        </Touchable>
        <PackControls pack={pack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.lg },
  drawing: { justifyContent: 'flex-start', paddingRight: DRAWING_GAP },
  details: {
    flex: 1,
    paddingLeft: layout.valueColumnOffset - layout.formRuleOffset - layout.ruleWidth,
    borderLeftWidth: layout.ruleWidth,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  name: { flex: 1 },
});
