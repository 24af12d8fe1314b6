import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Touchable } from '../../components';
import type { Preset } from '../../presets/preset';
import { getUnavailableReason } from '../../presets/soundInventory';
import { InvertedTheme, layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { CATEGORY_LABELS } from '../browser/categoryLabels';
import { ResolvedDrawing } from '../browser/ResolvedDrawing';
import { useIsFavorite } from '../browser/useIsFavorite';
import { useResolvedSound } from '../browser/useResolvedSound';
import { useSoundPress } from '../browser/useSoundPress';

const DRAWING_SIZE = 60;
const COMPACT_DRAWING_SIZE = 44;

interface PresetRowProps {
  preset: Preset;
  onOpenMenu: (preset: Preset) => void;
}

export const PresetRow = memo(function PresetRowView({
  preset,
  onOpenMenu,
}: PresetRowProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const resolved = useResolvedSound(preset);
  const { isSelected, isPlayable, onPress } = useSoundPress(preset, resolved);
  const isFavorite = useIsFavorite(preset.id);
  const reason = getUnavailableReason(resolved);
  const { baseSound } = resolved;

  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.textPrimary }]}>
      <InvertedTheme isInverted={isSelected}>
        <Touchable
          aria-label={[preset.name, isFavorite && 'favourite', reason].filter(Boolean).join(', ')}
          aria-selected={isSelected}
          disabled={!onPress}
          onPress={onPress}
          style={styles.content}
        >
          <ResolvedDrawing
            resolved={resolved}
            size={isCompact ? COMPACT_DRAWING_SIZE : DRAWING_SIZE}
            isMuted={!isPlayable}
          />
          <View
            style={[
              styles.text,
              { borderColor: isSelected ? colors.textSecondary : colors.divider },
            ]}
          >
            <View style={styles.title}>
              <AppText
                variant="subheading"
                tone={isPlayable ? 'primary' : 'secondary'}
                numberOfLines={1}
                style={styles.name}
              >
                {preset.name}
              </AppText>
              {resolved.availability === 'notOwned' && <Icon name="lock" size={14} />}
              {isFavorite && <Icon name="favoriteFilled" size={14} />}
            </View>
            {isPlayable && baseSound ? (
              <AppText variant="label" tone="secondary" numberOfLines={1}>
                {`${CATEGORY_LABELS[baseSound.category]} · ${baseSound.name}`}
              </AppText>
            ) : (
              <AppText variant="caption" tone="secondary">
                {reason}
              </AppText>
            )}
          </View>
        </Touchable>
        <IconButton
          icon="more"
          label={`Options for ${preset.name}`}
          onPress={() => onOpenMenu(preset)}
        />
      </InvertedTheme>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: layout.pageMargin, paddingRight: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingLeft: 14,
    borderLeftWidth: layout.ruleWidth,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
