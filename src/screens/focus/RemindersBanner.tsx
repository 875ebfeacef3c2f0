import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { needsReminders } from '../../domain/reminders/reminders';
import { useStoreState } from '../../hooks/useRuntime';
import type { StoreState } from '../../store/state';
import { radius } from '../../theme/metrics';
import { Button, CompactButtons } from '../../ui/Button';

function showsRemindersBanner({
  remindersBlocked,
  workspace,
}: StoreState): boolean {
  return remindersBlocked && needsReminders(workspace);
}

export function RemindersBanner(): ReactNode {
  const navigation = useNavigation();
  if (!useStoreState(showsRemindersBanner)) return null;
  return (
    <CompactButtons value>
      <Button
        label="Reminders are off"
        accessibilityHint="Opens Settings"
        icon="bellOff"
        style={styles.banner}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      />
    </CompactButtons>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.md } });
