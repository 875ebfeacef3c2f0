import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

const STATUS = {
  granted: 'Allowed',
  denied: 'Not allowed',
  undetermined: 'Not allowed yet',
};

export function PermissionCard(): ReactNode {
  const { actions, services } = useRuntime();
  const { openSystemSettings, limitation } = services.reminders;
  const permission = useStoreState((state) => state.permission);
  const hadError =
    useStoreState((state) => state.remindersBlocked) &&
    permission === 'granted';

  const notes = [
    hadError &&
      'The last reminder couldn’t be scheduled. The app tries again each time you open it.',
    permission === 'denied' &&
      !openSystemSettings &&
      'To allow them, open this site’s settings from the icon beside the address.',
    permission !== 'granted' && 'Reminders still show inside the app.',
    limitation,
  ].filter(Boolean);

  return (
    <Card style={layout.stack}>
      <View style={layout.wrappingRow}>
        <View style={layout.grow}>
          <Text>Notifications</Text>
          <Text
            variant="small"
            tone={permission === 'granted' ? 'running' : 'textSecondary'}
          >
            {STATUS[permission]}
          </Text>
        </View>
        {permission === 'undetermined' && (
          <Button
            label="Allow"
            kind="outline"
            onPress={actions.askPermission}
          />
        )}
        {openSystemSettings && (
          <Button
            label="System settings"
            kind="outline"
            onPress={openSystemSettings}
          />
        )}
      </View>
      {notes.length > 0 && (
        <Text variant="small" tone="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
