import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/model/records';
import type { Question } from '../../domain/questions/questions';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/metrics';
import { Answers } from '../../ui/Answers';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { webOnly } from '../../ui/webOnly';
import { useIsShort } from '../../ui/windowSize';
import { TaskSummary } from '../TaskSummary';

export interface QuestionProps<Kind extends Question['kind']> {
  question: Question & { kind: Kind };
  /** "1 of 3", when there are several. */
  stepper: ReactNode;
}

interface Props {
  asks: string;
  task: Task;
  detail?: string | null;
  /** For a task that has no row of its own to edit it by. */
  opensEdit?: boolean;
  /** Small controls beside the words. */
  corner: ReactNode;
  /** The answers. */
  children: ReactNode;
}

/** A quiet question about one task. It never takes focus or blocks anything. Short of room, its words give way to its answers. */
export function QuestionCard({
  asks,
  task,
  detail,
  opensEdit,
  corner,
  children,
}: Props): ReactNode {
  useAnnouncement(`${asks} ${task.title}`);
  const isShort = useIsShort();
  // With large text on a small screen, the whole name matters more than its size.
  const variant = isShort ? 'answer' : 'strong';
  const lead = (
    <Text variant="caption" tone="running">
      {asks}
    </Text>
  );
  const details = detail && (
    <Text
      variant={isShort ? 'caption' : 'small'}
      tone="textSecondary"
      isUserText
      numberOfLines={2}
    >
      {detail}
    </Text>
  );
  return (
    <Card isLit role="group" aria-label="Question" style={styles.card}>
      <ScrollView style={styles.words} contentContainerStyle={styles.top}>
        {opensEdit ? (
          <TaskSummary
            task={task}
            titleVariant={variant}
            titleLines={2}
            style={layout.fill}
            lead={lead}
          >
            {details}
          </TaskSummary>
        ) : (
          <View
            style={layout.fill}
            {...webOnly({ tabIndex: isShort ? 0 : undefined })}
          >
            {lead}
            <Text variant={variant} isUserText numberOfLines={2}>
              {task.title}
            </Text>
            {details}
          </View>
        )}
        {corner}
      </ScrollView>
      <Answers>{children}</Answers>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginVertical: space.xs,
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  words: { flexGrow: 0, minHeight: size.target },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
});
