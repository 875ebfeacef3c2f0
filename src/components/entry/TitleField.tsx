import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkTitle, type TextCheck } from '../../domain/titles/titles';
import { layout } from '../../theme/layout';
import { space } from '../../theme/metrics';
import { Field, type FieldProps } from '../../ui/Field';
import { Text } from '../../ui/Text';

export interface TitleFieldProps extends FieldProps {
  /** For text that is not all title, or is a note. */
  check?: TextCheck;
  hint?: string | null;
}

/** A field with the length rule spelled out below it. It never cuts what is typed. */
export function TitleField({
  check,
  hint,
  ...field
}: TitleFieldProps): ReactNode {
  const [refused, setRefused] = useState<{
    length: number;
    over: string;
  } | null>(null);
  const { counter, problem: lengthProblem } = check ?? checkTitle(field.value);
  const problem =
    refused?.over === field.value
      ? `That’s ${refused.length.toLocaleString()} characters, far too long to put here. What you had is unchanged.`
      : lengthProblem;
  const words = problem ?? hint;
  const helpId = useId();
  return (
    <View>
      <Field
        {...field}
        onChange={(text) => {
          setRefused(null);
          field.onChange(text);
        }}
        onTooMuch={(length) => setRefused({ length, over: field.value })}
        isInvalid={problem !== null}
        describedBy={helpId}
      />
      <View id={helpId} style={[layout.row, (words || counter) && styles.help]}>
        <Text
          variant="small"
          tone={problem ? 'danger' : 'running'}
          aria-live="polite"
          style={layout.fill}
        >
          {words}
        </Text>
        {counter && (
          <Text variant="small" tone={problem ? 'danger' : 'textSecondary'}>
            {counter}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  help: { paddingTop: space.sm, paddingHorizontal: space.xs },
});
