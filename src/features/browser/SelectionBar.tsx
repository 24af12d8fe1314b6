import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, IconButton, Spinner, TextAction } from '../../components';
import { isPreset, type ResolvedSound, type SoundOrPreset } from '../../presets/soundInventory';
import type { SelectionState } from '../../presets/SoundSelection';
import { useRuntime } from '../../runtime/RuntimeContext';
import { layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { PreviewCountdown } from './PreviewCountdown';
import { useIsFavorite } from './useIsFavorite';
import { useResolvedSound } from './useResolvedSound';
import { useSelectionAction, type SelectionContext } from './useSelectionAction';

const STATUS_LABELS = {
  previewEnded: 'Preview ended',
  offline: "You're offline",
  failed: 'Could not load',
};

interface StatusLineProps {
  item: SoundOrPreset;
  resolved: ResolvedSound;
  selection: SelectionState;
}

function getStatusLabel({ item, resolved, selection: { status } }: StatusLineProps): string {
  if (status !== 'ready' && status !== 'loading') {
    return STATUS_LABELS[status];
  }
  if (resolved.availability === 'notDownloaded') {
    return 'Preview only';
  }
  return isPreset(item) ? 'My sound' : resolved.pack?.name ?? '';
}

function StatusLine(props: StatusLineProps): ReactElement {
  const { status, previewDeadlineMs } = props.selection;
  // A synthesised sound loads within a frame, so a spinner would only flicker.
  if (status === 'loading' && props.resolved.baseSound?.sampleUrl) {
    return <Spinner label="Loading" />;
  }
  if (status === 'ready' && previewDeadlineMs !== null) {
    return <PreviewCountdown deadlineMs={previewDeadlineMs} />;
  }
  return (
    <AppText aria-live="polite" variant="label" tone="secondary" numberOfLines={1}>
      {getStatusLabel(props)}
    </AppText>
  );
}

/** The selected sound's name, state and next step. */
export function SelectionBar({
  item,
  ...context
}: SelectionContext & { item: SoundOrPreset }): ReactElement {
  const { favorites, soundSelection } = useRuntime();
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const selection = useStore(soundSelection.store);
  const resolved = useResolvedSound(item);
  const isFavorite = useIsFavorite(item.id);
  const { action, errorMessage } = useSelectionAction(item, resolved, selection.status, context);
  const substitute = selection.status in STATUS_LABELS ? selection.playing : null;
  const message = errorMessage ?? (substitute && `The keys now play ${substitute.name}.`);

  return (
    <View testID="selection-bar" style={[styles.bar, { borderColor: colors.divider }]}>
      <View style={styles.row}>
        <IconButton
          icon={isFavorite ? 'favoriteFilled' : 'favorite'}
          label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={() => favorites.toggleFavorite(item.id)}
          style={styles.favorite}
        />
        <View style={styles.text}>
          <AppText variant={isCompact ? 'tileTitle' : 'subheading'} numberOfLines={1}>
            {item.name}
          </AppText>
          <StatusLine item={item} resolved={resolved} selection={selection} />
        </View>
        {action && <TextAction {...action} trailingIcon="chevronRight" style={styles.action} />}
      </View>
      {message && (
        <AppText
          role="alert"
          variant="caption"
          tone="secondary"
          numberOfLines={2}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.pageMargin, borderTopWidth: layout.ruleWidth },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  // The icon, not its touch target, lines up with the page margin.
  favorite: { marginLeft: -14 },
  text: { flex: 1, marginRight: spacing.sm },
  action: { maxWidth: '50%', alignItems: 'flex-end' },
  message: { marginLeft: layout.touchTarget - 14, paddingBottom: spacing.sm },
});
