import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '../../hooks/useTextScale';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useAnnouncement } from './useAnnouncement';

/** Below this, as on a phone on its side with large text, more words would push the answers out of sight. */
const HEIGHT_FOR_DETAIL = 250;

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
  const isBrief =
    useWindowDimensions().height / useTextScale() < HEIGHT_FOR_DETAIL;
  return (
    <Card isLit style={[layout.wrappingRow, styles.prompt]}>
      <View style={styles.words}>
        <Text variant="small" tone="running">
          {question}
        </Text>
        <Text variant="strong" isUserText numberOfLines={isBrief ? 1 : 2}>
          {title}
        </Text>
        {detail && !isBrief && (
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
