import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import type { Instant } from '../../domain/model/records';
import { shownDueAt } from '../../domain/tasks/due';
import { formatDuration } from '../../domain/time/durations';
import { isTask, type Suggestion } from '../../domain/titles/suggestions';
import { markMatches, searchWords } from '../../domain/titles/wordSearch';
import { useMinute } from '../../hooks/useClock';
import { formatDue, formatPastDay } from '../../services/clock/dateWords';
import { color } from '../../theme/color';
import { layout } from '../../theme/layout';
import { radius, size, space } from '../../theme/metrics';
import { font } from '../../theme/typography';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/iconPaths';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { webOnly } from '../../ui/webOnly';

export interface SuggestionListProps {
  id: string;
  options: Suggestion[];
  typed: string;
  activeIndex: number;
  onChoose(option: Suggestion): void;
}

function describe(
  option: Suggestion,
  now: Instant,
): [icon: IconName, what: string] {
  if (!isTask(option))
    return ['history', `done ${formatPastDay(option.lastDoneAt, now)}`];
  const dueAt = shownDueAt(option);
  const due = dueAt !== null && formatDue(dueAt, now);
  if (option.status !== 'parked') return ['backlog', due || 'backlog'];
  return [
    'parked',
    ['parked', formatDuration(option.accumulatedMs), due]
      .filter(Boolean)
      .join(' · '),
  ];
}

/** `emptyLabel` names what is offered while nothing is typed. */
export function SuggestionList(
  props: SuggestionListProps & { emptyLabel: string },
): ReactNode {
  const { id, options, typed, activeIndex, onChoose, emptyLabel } = props;
  const now = useMinute();
  const words = searchWords(typed);
  const count = typed ? options.length : 0;

  return (
    <View>
      <Text aria-live="polite" style={layout.spokenOnly}>
        {count > 0 && `${count} ${count === 1 ? 'suggestion' : 'suggestions'}`}
      </Text>
      {!typed && options.length > 0 && (
        <SectionLabel style={styles.label}>{emptyLabel}</SectionLabel>
      )}
      {options.length > 0 && (
        <View
          id={id}
          aria-label={typed ? 'Suggestions' : emptyLabel}
          {...webOnly({ role: 'listbox' })}
        >
          {options.map((option, index) => {
            const [icon, what] = describe(option, now);
            return (
              <Touchable
                key={isTask(option) ? option.id : option.title}
                id={`${id}-${index}`}
                {...webOnly({ role: 'option' })}
                aria-label={`${option.title}, ${what}`}
                aria-selected={index === activeIndex}
                onPress={() => onChoose(option)}
                style={[styles.option, index === activeIndex && styles.active]}
              >
                <Icon name={icon} tone="accentText" />
                <View style={[layout.fill, styles.words]}>
                  <Text isUserText numberOfLines={2} style={layout.shrink}>
                    {markMatches(option.title, words).map(
                      ({ text, isMatch }, part) =>
                        isMatch ? (
                          <NativeText key={part} style={styles.match}>
                            {text}
                          </NativeText>
                        ) : (
                          text
                        ),
                    )}
                  </Text>
                  <Text variant="small" tone="textSecondary">
                    {what}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: size.hairline,
    borderColor: color.clear,
  },
  active: { backgroundColor: color.accentWash, borderColor: color.running },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  match: { fontFamily: font.strong },
});
