import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '../theme/layout';
import { size, space } from '../theme/metrics';
import { Backdrop } from '../ui/Backdrop';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  explanation: string;
  children?: ReactNode;
}

/** A whole page that says why the app cannot carry on here, and what to do. */
export function CalmPage({ title, explanation, children }: Props): ReactNode {
  return (
    <Backdrop variant="focus" role="main">
      <ScrollView contentContainerStyle={[layout.column, styles.page]}>
        <Text variant="title" headingLevel={1} style={layout.centredText}>
          {title}
        </Text>
        <Text tone="textSecondary" style={layout.centredText}>
          {explanation}
        </Text>
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    maxWidth: size.dialog,
    paddingVertical: space.xxl,
  },
});
