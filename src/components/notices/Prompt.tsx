import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  question: string;
  title: string;
  detail?: string | null;
  /** The answers. */
  children: ReactNode;
}

/** A quiet question about one task. It never takes focus or blocks anything. */
export function Prompt({
  question,
  title,
  detail,
  children,
}: Props): ReactNode {
  useAnnouncement(`${question} ${title}`);
  return (
    <Card isLit style={[layout.wrappingRow, styles.prompt]}>
      <View style={styles.words}>
        <Text variant="small" tone="running">
          {question}
        </Text>
        <Text variant="strong" isUserText numberOfLines={2}>
          {title}
        </Text>
        {detail && (
          <Text
            variant="small"
            tone="textSecondary"
            isUserText
            numberOfLines={2}
          >
            {detail}
          </Text>
        )}
      </View>
      <View style={[layout.wrappingRow, layout.rowEnd, styles.answers]}>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { marginTop: space.xs, marginBottom: space.sm },
  words: { flexShrink: 1 },
  answers: { columnGap: 0 },
});
