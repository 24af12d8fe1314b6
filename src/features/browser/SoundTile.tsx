import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../../components';
import { isPreset, type Availability, type SoundOrPreset } from '../../presets/soundInventory';
import { InvertedTheme, spacing, useColors, useIsCompactLayout } from '../../theme';
import { ResolvedDrawing } from './ResolvedDrawing';
import { useIsFavorite } from './useIsFavorite';
import { useResolvedSound } from './useResolvedSound';
import { useSoundPress } from './useSoundPress';

const BADGE_SIZE = 14;
const MIN_TEXT_HEIGHT = 48;
const BADGES: Record<Availability, { icon?: IconName; description?: string; note?: string }> = {
  available: {},
  notOwned: { icon: 'lock', description: 'locked' },
  notDownloaded: { icon: 'download', description: 'not downloaded' },
  unsupported: { description: 'needs an app update', note: 'Update app' },
  missing: { description: 'unavailable', note: 'Unavailable' },
};

interface SoundTileProps {
  item: SoundOrPreset;
  drawingSize: number;
}

export function getMinTileHeight(drawingSize: number): number {
  return spacing.sm + drawingSize + MIN_TEXT_HEIGHT;
}

export const SoundTile = memo(function SoundTileView({
  item,
  drawingSize,
}: SoundTileProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const resolved = useResolvedSound(item);
  const { isSelected, isPlayable, onPress } = useSoundPress(item, resolved);
  const isFavorite = useIsFavorite(item.id);
  const badge = BADGES[resolved.availability];
  const note = badge.note ?? (isPreset(item) ? 'My sound' : null);
  const labelParts = [
    item.name,
    isPreset(item) && 'in My Library',
    badge.description,
    isFavorite && 'favourite',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tile, isSelected && { backgroundColor: colors.textPrimary }]}
    >
      <InvertedTheme isInverted={isSelected}>
        <ResolvedDrawing resolved={resolved} size={drawingSize} isMuted={!isPlayable} />
        <View style={styles.text}>
          <AppText
            variant="tileTitle"
            tone={isPlayable ? 'primary' : 'secondary'}
            numberOfLines={note ? 1 : 2}
            style={[styles.name, isCompact ? styles.compactName : styles.regularName]}
          >
            {item.name}
          </AppText>
          {note && (
            <AppText variant="label" tone="secondary" numberOfLines={1} style={styles.name}>
              {note}
            </AppText>
          )}
        </View>
        {isFavorite && (
          <View style={[styles.badge, styles.leftBadge]}>
            <Icon name="favoriteFilled" size={BADGE_SIZE} />
          </View>
        )}
        {badge.icon && (
          <View style={[styles.badge, styles.rightBadge]}>
            <Icon name={badge.icon} size={BADGE_SIZE} />
          </View>
        )}
      </InvertedTheme>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', paddingTop: spacing.sm },
  text: {
    alignSelf: 'stretch',
    minHeight: MIN_TEXT_HEIGHT,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  name: { textAlign: 'center' },
  // Leaves a gap between two long names in one row.
  regularName: { fontSize: 15, lineHeight: 18, paddingHorizontal: 2 },
  // Keeps a word such as "Harpsichord" on one line of a narrow tile.
  compactName: { fontSize: 14, lineHeight: 18 },
  badge: { position: 'absolute', top: spacing.xs },
  leftBadge: { left: spacing.xs },
  rightBadge: { right: spacing.xs },
});
