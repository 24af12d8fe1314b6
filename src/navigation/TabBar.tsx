import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components';
import { layout, spacing, useColors } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Connect: 'connect',
  Sounds: 'sounds',
  Live: 'live',
  Tools: 'tools',
  Account: 'account',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[route.name as keyof TabParamList]} tone={tone} />
            <AppText
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: layout.ruleWidth },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { letterSpacing: 0.3 },
});
