import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '../../domain/model/records';
import {
  withoutNudgeFor,
  type Question,
} from '../../domain/questions/questions';
import { useQuestions } from '../../hooks/useQuestions';
import { radius, size, space } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsKeyboardUp } from '../../ui/useIsKeyboardUp';
import { useIsShort } from '../../ui/windowSize';
import { DoubtQuestion } from './DoubtQuestion';
import { DueQuestion } from './DueQuestion';
import { LongParkedQuestion } from './LongParkedQuestion';
import { NudgeQuestion } from './NudgeQuestion';
import type { QuestionProps } from './QuestionCard';

const CARDS = {
  due: DueQuestion,
  nudge: NudgeQuestion,
  longParked: LongParkedQuestion,
  doubt: DoubtQuestion,
};

/** The one place that asks. `except` is a task whose nudge the screen already offers. */
export function Questions({ except }: { except?: Task }): ReactNode {
  const questions = withoutNudgeFor(except, useQuestions());
  // A new question comes first, wherever the user had stepped to.
  const [step, setStep] = useState({ after: '', index: 0 });
  const isKeyboardUp = useIsKeyboardUp();
  const isShort = useIsShort();

  const latest = questions[0];
  if (!latest || (isKeyboardUp && isShort)) return null;
  const index = step.after === latest.key ? step.index % questions.length : 0;
  const question = questions[index] ?? latest;
  const Ask = CARDS[question.kind] as ComponentType<
    QuestionProps<Question['kind']>
  >;
  const place = `${index + 1} of ${questions.length}`;

  return (
    <Ask
      question={question}
      stepper={
        questions.length > 1 && (
          <Touchable
            aria-label={`${place}, next question`}
            repeats
            style={styles.stepper}
            onPress={() => setStep({ after: latest.key, index: index + 1 })}
          >
            <Text variant="chip" tone="textSecondary">
              {place}
            </Text>
            <Icon name="next" size={size.iconSmall} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingLeft: space.sm,
    borderRadius: radius.sm,
  },
});
