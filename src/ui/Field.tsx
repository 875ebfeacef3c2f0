import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';

import { color } from '../theme/color';
import { radius, size, space } from '../theme/metrics';
import { typography } from '../theme/typography';
import { webOnly } from './webOnly';

const LINE_BREAKS = /[\t\n\v\f\r\u0085\u2028\u2029]+/g;

/** Far past any title or note. More than this never reaches the field, where laying it out would freeze the app. */
export const MOST_TYPED = 2000;

export interface FieldProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit(value: string): void;
  /** Text with line breaks was put in. Gives true if it took it, and the field then stays as it was. */
  onLines?(text: string): boolean;
  /** Text of this length was offered, and turned away. */
  onTooMuch?(length: number): void;
  /** Gives true if it used the key. */
  onKey?(key: string): boolean;
  /** It takes focus on mount, and again each time this changes. */
  focusOn?: unknown;
  /** Typing replaces what the field opened with. */
  selectsOnFocus?: boolean;
  isLarge?: boolean;
  isInvalid?: boolean;
  describedBy?: string;
  listId?: string;
  activeOptionId?: string;
  /** Sits inside the field, at its end. */
  children?: ReactNode;
}

/** With no `start` it only moves the caret. Phones have no such call, and need none. */
function selectToEnd(input: TextInput | null, start?: number): void {
  const element = input as Partial<HTMLTextAreaElement> | null;
  const end = element?.value?.length ?? 0;
  element?.setSelectionRange?.(start ?? end, end);
}

/** One line of text that wraps. Enter submits. */
export function Field(props: FieldProps): ReactNode {
  const {
    label,
    value,
    onChange,
    onSubmit,
    onKey,
    focusOn,
    selectsOnFocus,
    isLarge,
    isInvalid,
    children,
  } = props;
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const [openedWith] = useState(value);

  // A page puts the caret before text that is already there. Phones put it after.
  useEffect(() => {
    if (input.current?.isFocused()) selectToEnd(input.current);
  }, []);

  useEffect(() => {
    // Moving the caret would end a composition.
    if (!focusOn || (input.current?.isFocused() && !selectsOnFocus)) return;
    input.current?.focus();
    selectToEnd(input.current, selectsOnFocus ? 0 : undefined);
  }, [focusOn, selectsOnFocus]);

  function change(text: string): void {
    const added = text.startsWith(value) ? text.slice(value.length) : text;
    if (text.search(LINE_BREAKS) >= 0 && props.onLines?.(added)) return;
    if (text.length > MOST_TYPED) props.onTooMuch?.(text.length);
    else onChange(text.replace(LINE_BREAKS, ' '));
  }

  // A page can turn a paste away before it is laid out.
  const screenInput = useEffectEvent((event: InputEvent) => {
    const text = event.data ?? '';
    if (text.search(LINE_BREAKS) >= 0 && props.onLines?.(text))
      return event.preventDefault();
    if (text.length <= MOST_TYPED) return;
    event.preventDefault();
    props.onTooMuch?.(text.length);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = input.current as unknown as HTMLTextAreaElement;
    element.addEventListener('beforeinput', screenInput);
    return () => element.removeEventListener('beforeinput', screenInput);
  }, []);

  function submit(latest = value): void {
    // Autocorrect and dictation can make their last change along with the return key.
    const text = latest.replace(LINE_BREAKS, ' ');
    if (text !== value) onChange(text);
    onSubmit(text);
  }

  function onPageKey(event: TextInputKeyPressEvent): void {
    const { key, isComposing, keyCode, target } =
      event.nativeEvent as unknown as KeyboardEvent;
    // These keys belong to the input method. Safari marks the last one only by its code.
    if (isComposing || keyCode === 229) return;
    const element = target as HTMLTextAreaElement;
    if (key === 'Enter') submit(element.value);
    if (key === 'Enter' || onKey?.(key)) event.preventDefault();
    else if (key === 'Escape') element.blur();
  }

  return (
    <View
      style={[
        styles.frame,
        isLarge && styles.largeFrame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <TextInput
        ref={input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={color.placeholder}
        value={value}
        onChangeText={change}
        onSubmitEditing={(event) => submit(event?.nativeEvent?.text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={Boolean(focusOn)}
        // Android selects at the first layout with focus, which can come in mid-typing.
        selectTextOnFocus={
          selectsOnFocus && value !== '' && value === openedWith
        }
        multiline
        submitBehavior="submit"
        enterKeyHint="go"
        autoComplete="off"
        keyboardAppearance="dark"
        cursorColor={color.running}
        selectionColor={color.accent}
        style={[styles.input, isLarge && styles.largeInput]}
        {...webOnly({
          rows: 1,
          // It selects a moment late there, over keys already typed.
          selectTextOnFocus: false,
          onKeyPress: onPageKey,
          // A browser's spelling check can send the text to its maker.
          spellCheck: false,
          'aria-invalid': isInvalid,
          'aria-describedby': props.describedBy,
          'aria-autocomplete': onKey && 'list',
          'aria-controls': props.listId,
          'aria-activedescendant': props.activeOptionId,
        })}
      />
      {children}
    </View>
  );
}

const MOST_HEIGHT = 4 * size.controlLarge;

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: color.sunken,
    borderWidth: size.hairline,
    borderColor: color.borderStrong,
    borderRadius: radius.lg,
  },
  largeFrame: { borderRadius: radius.card },
  focused: {
    borderColor: color.running,
    boxShadow: `0 0 0 ${size.hairline}px ${color.running}`,
  },
  invalid: {
    borderColor: color.danger,
    boxShadow: `0 0 0 ${size.hairline}px ${color.danger}`,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MOST_HEIGHT,
    color: color.text,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    ...webOnly({
      fieldSizing: 'content',
      outlineStyle: 'none',
      caretColor: color.running,
    }),
  },
  largeInput: {
    ...typography.prompt,
    paddingTop: space.xl + space.xs,
    paddingBottom: space.xl + space.xs,
  },
});
