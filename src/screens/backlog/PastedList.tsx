import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OfferChip } from '../../components/due/DueChooser';
import { DueLabel } from '../../components/DueLabel';
import { twinWords } from '../../components/entry/hintWords';
import type { DueDraft } from '../../domain/due/draft';
import { resolveDue } from '../../domain/due/dueTimes';
import { countTasksWords } from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { formatDayAndTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Answers } from '../../ui/Answers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { MOST_TYPED } from '../../ui/Field';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { webOnly } from '../../ui/webOnly';
import { usePastedList } from './usePastedList';

interface Props {
  pasted: DueDraft[];
  /** Gets the way to add them, for Enter in the field. */
  ref: Ref<() => void>;
}

/** Several pasted lines, each as it would be added. */
export function PastedList({ pasted, ref }: Props): ReactNode {
  const { lines, count, asOne, savingOf, choose, moveToField, add, cancel } =
    usePastedList(pasted);
  const now = useMinute();
  useImperativeHandle(ref, () => add);

  return (
    <Card isLit style={styles.card}>
      <ScrollView
        contentContainerStyle={layout.tightStack}
        {...webOnly({
          tabIndex: 0,
          role: 'group',
          'aria-label': 'Pasted list',
        })}
      >
        <Text variant="caption" tone="running">
          You pasted a list
        </Text>
        {lines.map((line, index) => {
          const {
            draft,
            check,
            problem,
            meaning: { due, offer, remark },
          } = line;
          const saving = savingOf(line);
          const aside = (saving && twinWords(saving)) ?? remark;
          return (
            <View key={index} style={styles.line}>
              <Text
                variant="strong"
                isUserText
                numberOfLines={problem ? 3 : undefined}
              >
                {check.text}
              </Text>
              {due && (
                <View style={layout.row}>
                  <DueLabel
                    words={formatDayAndTime(resolveDue(due, now), now)}
                  />
                  <Button
                    aria-label={`Remove reminder for ${check.text}`}
                    icon="close"
                    kind="ghost"
                    onPress={() => choose(line, null)}
                  />
                </View>
              )}
              {offer && !problem && (
                <OfferChip
                  due={offer}
                  onChoose={(chosen) => choose(line, chosen)}
                />
              )}
              {aside && (
                <Text variant="small" tone="textSecondary">
                  {aside}
                </Text>
              )}
              {problem && <Problem>{problem}</Problem>}
              {problem && draft.text.length <= MOST_TYPED && (
                <Chip
                  label="Edit this line"
                  onPress={() => moveToField(draft.text, [draft])}
                />
              )}
            </View>
          );
        })}
      </ScrollView>
      <Answers>
        <Button label="Cancel" kind="ghost" onPress={cancel} />
        {asOne.length <= MOST_TYPED && (
          <Button
            label="As one task"
            kind="ghost"
            onPress={() => moveToField(asOne, pasted)}
          />
        )}
        <Button
          label={`Add ${countTasksWords(count)}`}
          kind="outline"
          disabled={count === 0}
          onPress={add}
        />
      </Answers>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginVertical: space.xs, paddingRight: space.sm },
  line: { alignItems: 'flex-start' },
});
