import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import { layout } from '../../theme/layout';
import { size } from '../../theme/metrics';
import { Button, CompactButtons } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** Why a due reminder would not be sent, or null if it would. */
export function useReminderTrouble(): 'turnedOff' | 'blocked' | null {
  return useStoreState(({ workspace, remindersBlocked }) => {
    if (!workspace.settings.dueRemindersOn) return 'turnedOff';
    return remindersBlocked ? 'blocked' : null;
  });
}

/** Says that a reminder will not come, and why, with the cure one tap away. */
export function ReminderTrouble(): ReactNode {
  const { actions, services } = useRuntime();
  const trouble = useReminderTrouble();
  const isDenied = useStoreState(({ permission }) => permission !== 'granted');
  if (!trouble) return null;

  const { openSystemSettings } = services.reminders;
  const [words, cure, onPress] =
    trouble === 'turnedOff'
      ? [
          'Due reminders are off, so none will come.',
          'Turn on',
          () => actions.setToggle('dueRemindersOn', true),
        ]
      : [
          `${isDenied ? 'Notifications aren’t allowed' : 'Notifications aren’t getting through'}, so reminders show only in the app.`,
          isDenied ? 'Allow' : 'Settings',
          (isDenied && openSystemSettings) || (() => actions.show('Settings')),
        ];
  return (
    <View style={layout.row}>
      <Icon name="bellOff" tone="passed" size={size.iconSmall} />
      <Text
        variant="caption"
        tone="passed"
        aria-live="polite"
        style={layout.fill}
      >
        {words}
      </Text>
      <CompactButtons value>
        <Button label={cure} kind="link" onPress={onPress} />
      </CompactButtons>
    </View>
  );
}
