import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OfferChip } from '../../components/due/DueChooser';
import { meaningOf, retyped } from '../../components/due/useDueDraft';
import { DueLabel } from '../../components/DueLabel';
import { twinWords } from '../../components/entry/hintWords';
import type { DueDraft } from '../../domain/due/draft';
import {
  isAhead,
  PAST_TIME_MESSAGE,
  resolveDue,
  type DueChoice,
} from '../../domain/due/dueTimes';
import type { DraftMeaning } from '../../domain/due/readDraft';
import type { Instant } from '../../domain/model/records';
import { planSaving, type Entry } from '../../domain/tasks/saving';
import {
  checkTitle,
  countTasksWords,
  type TextCheck,
} from '../../domain/titles/titles';
import { useMinute } from '../../hooks/useClock';
import { useRuntime, useStoreState } from '../../hooks/useRuntime';
import { formatDayAndTime } from '../../services/clock/dateWords';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Button, CompactButtons } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { MOST_TYPED } from '../../ui/Field';
import { Problem } from '../../ui/Problem';
import { Text } from '../../ui/Text';
import { webOnly } from '../../ui/webOnly';

interface Line {
  draft: DueDraft;
  meaning: DraftMeaning;
  check: TextCheck;
  problem: string | null;
}

function readLine(draft: DueDraft, now: Instant): Line {
  const meaning = meaningOf(draft);
  const check = checkTitle(meaning.title);
  return {
    draft,
    meaning,
    check,
    problem:
      check.problem ??
      (meaning.due && !isAhead(meaning.due, now) ? PAST_TIME_MESSAGE : null),
  };
}

const toEntry = ({ check, meaning }: Line, id = ''): Entry => ({
  id,
  title: check.text,
  due: meaning.due ?? null,
});

/** Several pasted lines, each as it would be added. A line with a problem stays behind, whole. */
export function PastedList({ pasted }: { pasted: DueDraft[] }): ReactNode {
  const { actions, drafts, services } = useRuntime();
  const workspace = useStoreState((state) => state.workspace);
  const now = useMinute();
  const lines = useMemo(
    () => pasted.map((draft) => readLine(draft, now)),
    [pasted, now],
  );
  const ready = lines.filter(({ problem }) => !problem);
  const savings = planSaving(
    workspace,
    ready.map((line) => toEntry(line)),
    now,
  );
  const count = savings.filter(({ outcome }) => outcome !== 'known').length;
  const asOne = pasted.map(({ text }) => text).join(' ');

  const keepOnly = (kept: DueDraft[]) => drafts.setState({ pasted: kept });
  const without = (gone: DueDraft[]) =>
    drafts.getState().pasted.filter((draft) => !gone.includes(draft));

  function moveToField(text: string, from: DueDraft[]): void {
    drafts.setState(({ thought }) => ({
      thought: retyped(thought, `${thought.text} ${text}`.trim()),
      pasted: without(from),
    }));
  }

  function choose({ draft, meaning }: Line, due: DueChoice | null): void {
    keepOnly(
      pasted.map((each) =>
        each === draft
          ? { ...draft, chosen: { due, phrase: meaning.phrase } }
          : each,
      ),
    );
  }

  async function add(): Promise<void> {
    const entries = ready.map((line) => toEntry(line, services.newId()));
    if (await actions.addAll(entries, { isUndoable: true }))
      keepOnly(without(ready.map(({ draft }) => draft)));
  }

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
          const saving = savings[ready.indexOf(line)];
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
      <View style={[layout.wrappingRow, styles.answers]}>
        <CompactButtons value>
          <Button label="Cancel" kind="ghost" onPress={() => keepOnly([])} />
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
        </CompactButtons>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginVertical: space.xs, paddingRight: space.sm },
  line: { alignItems: 'flex-start' },
  answers: { justifyContent: 'flex-end', gap: 0, paddingTop: space.xs },
});
