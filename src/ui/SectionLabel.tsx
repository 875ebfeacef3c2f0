import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from './Text';

interface Props {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: Props): ReactNode {
  return (
    <Text variant="label" tone="accentText" headingLevel={2} style={style}>
      {children}
    </Text>
  );
}
