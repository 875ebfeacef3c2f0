import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { color } from '../theme/color';
import { size, space } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/iconPaths';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { webOnly } from '../ui/webOnly';
import { useIsShort, useIsWide } from '../ui/windowSize';
import { DUE_BADGE_ID, DueBadge, useUnansweredCount } from './DueBadge';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Focus: 'timer',
  Backlog: 'backlog',
  Stats: 'stats',
  Settings: 'settings',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const isWide = useIsWide();
  const isShort = useIsShort();
  const unanswered = useUnansweredCount();
  const edge = isWide
    ? [styles.top, { paddingTop: insets.top }]
    : [styles.bottom, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" style={[styles.bar, edge]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const count = name === 'Backlog' ? unanswered : 0;
          const tone = isSelected ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={key}
              // VoiceOver does not announce the tab role.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={name}
              accessibilityHint={count > 0 ? `${count} unanswered` : undefined}
              {...webOnly({
                'aria-describedby': count > 0 ? DUE_BADGE_ID : undefined,
              })}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[
                styles.tab,
                isShort && styles.shortTab,
                isWide && styles.wideTab,
                isWide && isSelected && styles.underlined,
              ]}
            >
              <View>
                <Icon
                  name={ICONS[name as keyof TabRoutes]}
                  tone={tone}
                  size={size.iconLarge}
                />
                {count > 0 && <DueBadge count={count} />}
              </View>
              <Text variant="tab" tone={tone}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.ground, borderColor: color.border },
  top: { borderBottomWidth: size.hairline },
  bottom: { borderTopWidth: size.hairline },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
  },
  tab: {
    flex: 1,
    height: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    outlineOffset: -size.outline,
  },
  shortTab: { height: size.control, gap: 0 },
  wideTab: {
    flexDirection: 'row',
    gap: space.md,
    borderBottomWidth: size.outline,
    borderColor: color.clear,
  },
  underlined: { borderColor: color.accent },
});
