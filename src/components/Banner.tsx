import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { InvertedTheme, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { ActionGroup, TextAction, type Action } from './TextAction';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  action,
  secondaryAction,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        action && styles.bannerWithAction,
        { backgroundColor: colors.textPrimary },
        style,
      ]}
    >
      <InvertedTheme>
        <AppText variant="subheading">{title}</AppText>
        {message ? <AppText style={styles.message}>{message}</AppText> : null}
        {action && (
          <ActionGroup>
            <TextAction {...action} trailingIcon="chevronRight" />
            {secondaryAction && <TextAction {...secondaryAction} />}
          </ActionGroup>
        )}
      </InvertedTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, marginBottom: spacing.lg },
  bannerWithAction: { paddingBottom: spacing.xs },
  message: { marginTop: spacing.xs },
});
