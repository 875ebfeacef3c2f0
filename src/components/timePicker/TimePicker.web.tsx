import {
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';

import { localStamp } from '../../domain/time/calendar';
import { color } from '../../theme/color';
import { radius, size, space } from '../../theme/metrics';
import { font } from '../../theme/typography';
import { Problem } from '../../ui/Problem';
import type { TimePickerProps } from './TimePicker.types';

/** Whether it shows a time in the page, which then stands as the choice. */
export const IS_PICKER_INLINE = true;

export function TimePicker({
  label,
  value,
  onPick,
  onSubmit,
}: TimePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const stamp = localStamp(value).slice(0, -3);
  // Setting it again as the user types would throw the caret back.
  useLayoutEffect(() => {
    if (input.current && input.current.value !== stamp)
      input.current.value = stamp;
  }, [stamp]);
  const [isWhole, setWhole] = useState(true);
  return (
    <>
      <input
        type="datetime-local"
        aria-label={label}
        autoFocus
        ref={input}
        max="9999-12-31T00:00"
        onChange={({ target }) => {
          // With no zone in the text, this is local time.
          const at = Date.parse(target.value);
          setWhole(!Number.isNaN(at));
          if (!Number.isNaN(at)) onPick(at);
        }}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          // Or the key would be typed into the field that takes the focus.
          event.preventDefault();
          if (isWhole) onSubmit?.();
        }}
        style={INPUT}
      />
      {!isWhole && (
        <Problem>
          That isn’t a whole date and time yet, so the one above stands.
        </Problem>
      )}
    </>
  );
}

const INPUT: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.control,
  padding: `0 ${space.lg}px`,
  fontFamily: font.regular,
  // Any larger, and a small phone would hide the time.
  fontSize: 'min(1rem, 6vw)',
  color: color.text,
  background: color.sunken,
  border: `${size.hairline}px solid ${color.borderStrong}`,
  borderRadius: radius.lg,
};
