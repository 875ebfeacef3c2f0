import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';

import { RevealEnd } from '../../components/copies/Confirm';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { OpenAtLogin } from './OpenAtLogin';
import { PermissionCard } from './PermissionCard';
import { ToggleRow } from './ToggleRow';
import { YourData } from './YourData';

export function SettingsScreen(): ReactNode {
  const { liveActivity, openAtLogin } = useRuntime().services;
  const scroll = useRef<ScrollView>(null);
  return (
    <Screen name="Settings">
      <ScrollView
        ref={scroll}
        // The only field is at the end, and the keyboard has just taken its room.
        onLayout={() =>
          TextInput.State.currentlyFocusedInput?.() &&
          scroll.current?.scrollToEnd()
        }
        contentContainerStyle={[layout.column, layout.stack, layout.scrollEnd]}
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
              detail={`The timer, ${liveActivity.isAllowed ? 'in a notification, once those are allowed' : 'outside the app'}`}
            />
          )}
          {openAtLogin && <OpenAtLogin setting={openAtLogin} />}
        </Card>
        <SectionLabel style={styles.section}>Your data</SectionLabel>

        <RevealEnd
          value={() => scroll.current?.scrollToEnd({ animated: false })}
        >
          <YourData />
        </RevealEnd>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.md } });
