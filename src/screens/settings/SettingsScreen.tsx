import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';

import { Screen } from '../../components/Screen';
import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { RevealEnd } from './Confirm';
import { Copies } from './Copies';
import { DeleteAll } from './DeleteAll';
import { OpenAtLogin } from './OpenAtLogin';
import { PermissionCard } from './PermissionCard';
import { ToggleRow } from './ToggleRow';

export function SettingsScreen(): ReactNode {
  const { liveActivity, openAtLogin } = useRuntime().services;
  const scroll = useRef<ScrollView>(null);
  const isReady = useStoreState(({ phase }) => phase.name === 'ready');
  return (
    <Screen name="Settings">
      {isReady && (
        <ScrollView
          ref={scroll}
          // The only field is at the end, and the keyboard has just taken its room.
          onLayout={() =>
            TextInput.State.currentlyFocusedInput?.() &&
            scroll.current?.scrollToEnd()
          }
          contentContainerStyle={[
            layout.column,
            layout.stack,
            layout.scrollEnd,
          ]}
          keyboardShouldPersistTaps="handled"
        >
          <SectionLabel style={styles.section}>Reminders</SectionLabel>
          <PermissionCard />
          <Card>
            <ToggleRow
              toggle="returnRemindersOn"
              label="Return reminders"
              detail="One nudge, a minute after a switch"
            />
            <ToggleRow
              toggle="dueRemindersOn"
              label="Due reminders"
              detail="At the time you set"
            />
            {liveActivity && (
              <ToggleRow
                toggle="liveActivityOn"
                label="Live activity"
                detail="The timer, outside the app"
              />
            )}
            {openAtLogin && <OpenAtLogin setting={openAtLogin} />}
          </Card>
          <SectionLabel style={styles.section}>Your data</SectionLabel>
          <Text variant="small" tone="textSecondary">
            Everything stays on this device.
          </Text>
          <RevealEnd
            value={() => scroll.current?.scrollToEnd({ animated: false })}
          >
            <Copies whileIdle={<DeleteAll />} />
          </RevealEnd>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
