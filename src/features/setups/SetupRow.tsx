import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, formatCount, IconButton, TextAction, Touchable } from '../../components';
import type { LiveSetup } from '../../setups/liveSetup';
import { layout, spacing, useColors, useIsCompactLayout } from '../../theme';
import { SlotMap } from './SlotMap';
import { useIsSetupPlayable, useSetupPresets } from './useSetupPresets';

interface SetupRowProps {
  setup: LiveSetup;
  isLastPlayed: boolean;
  onOpen: (setup: LiveSetup) => void;
  onPlay: (setupId: string) => void;
  onShowMenu: (setup: LiveSetup) => void;
}

export const SetupRow = memo(function SetupRowView({
  setup,
  isLastPlayed,
  onOpen,
  onPlay,
  onShowMenu,
}: SetupRowProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const presets = useSetupPresets(setup);
  const isPlayable = useIsSetupPlayable(setup);
  const presetNames = presets.flatMap(preset => preset?.name ?? []);
  const soundCountText = formatCount(presetNames.length, 'sound');
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${setup.name}, ${soundCountText}${isLastPlayed ? ', last played' : ''}`}
        onPress={() => onOpen(setup)}
        style={styles.content}
      >
        <View
          style={[
            styles.drawing,
            isCompact && styles.compactDrawing,
            { borderColor: colors.divider },
          ]}
        >
          <SlotMap filledSlots={presets.map(Boolean)} size={isCompact ? 46 : 64} />
        </View>
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={1}>
            {setup.name}
          </AppText>
          {presetNames.length > 0 && (
            <AppText variant="caption" tone="secondary" numberOfLines={1}>
              {presetNames.join(', ')}
            </AppText>
          )}
          <AppText variant="label" tone="secondary">
            {isLastPlayed ? 'Last played' : soundCountText}
          </AppText>
        </View>
      </Touchable>
      <View>
        <IconButton
          icon="more"
          label={`Actions for ${setup.name}`}
          onPress={() => onShowMenu(setup)}
          style={styles.action}
        />
        <TextAction
          label="Play"
          aria-label={`Play ${setup.name}`}
          trailingIcon="chevronRight"
          isDisabled={!isPlayable}
          onPress={() => onPlay(setup.id)}
          style={styles.action}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.md },
  content: { flex: 1, flexDirection: 'row' },
  drawing: {
    width: layout.formRuleOffset + layout.ruleWidth,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
    borderRightWidth: layout.ruleWidth,
  },
  compactDrawing: { width: 67 },
  text: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: 13, paddingRight: spacing.xs },
  action: { alignItems: 'flex-end' },
});
