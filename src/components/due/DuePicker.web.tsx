import { useState, type CSSProperties, type ReactNode } from 'react';

import { localStamp } from '../../domain/time/calendar';
import { color } from '../../theme/color';
import { radius, size, space } from '../../theme/metrics';
import { font } from '../../theme/typography';
import { Problem } from '../../ui/Problem';
import { PICKER_LABEL, type DuePickerProps } from './DuePicker.types';

export const PICKS_ON_OPEN = true;

export function DuePicker({ initial, onPick }: DuePickerProps): ReactNode {
  const [defaultValue] = useState(() => localStamp(initial).slice(0, -3));
  const [isWhole, setWhole] = useState(true);
  return (
    <>
      <input
        type="datetime-local"
        aria-label={PICKER_LABEL}
        autoFocus
        defaultValue={defaultValue}
        max="9999-12-31T00:00"
        onChange={({ target }) => {
          // With no zone in the text, this is local time.
          const at = Date.parse(target.value);
          setWhole(!Number.isNaN(at));
          if (!Number.isNaN(at)) onPick(at);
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
