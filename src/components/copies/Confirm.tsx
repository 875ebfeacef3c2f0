import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

interface Props {
  warning: string;
  action: string;
  isDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Scrolls the screen to its end, where each confirmation opens. */
export const RevealEnd = createContext(() => {});

/** The last step before something that cannot be undone. */
export function Confirm({
  warning,
  action,
  isDisabled,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const reveal = useContext(RevealEnd);
  return (
    <Card onLayout={reveal} style={layout.stack}>
      <Text role="alert">{warning}</Text>
      {children}
      <View style={layout.wrappingRow}>
        <Button label="Cancel" style={layout.share} onPress={onCancel} />
        <Button
          label={action}
          kind="danger"
          disabled={isDisabled}
          style={layout.share}
          onPress={onConfirm}
        />
      </View>
    </Card>
  );
}
