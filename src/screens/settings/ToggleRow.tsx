import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Toggle } from '../../domain/model/records';
import { useActions, useStoreState } from '../../hooks/useRuntime';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Words {
  label: string;
  detail: string;
}

/** A switch for one of the app's stored settings. */
export function ToggleRow({
  toggle,
  ...words
}: Words & { toggle: Toggle }): ReactNode {
  const { setToggle } = useActions();
  const isOn = useStoreState(({ workspace }) => workspace.settings[toggle]);
  return (
    <SwitchRow
      {...words}
      isOn={isOn}
      onChange={(next) => setToggle(toggle, next)}
    />
  );
}

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({
  label,
  detail,
  isOn,
  onChange,
}: Words & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text>{label}</Text>
        <Text variant="small" tone="textSecondary">
          {detail}
        </Text>
      </View>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderRadius: radius.sm },
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.borderStrong,
  },
  on: { backgroundColor: color.accent, alignItems: 'flex-end' },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.pill,
    backgroundColor: color.text,
  },
});
