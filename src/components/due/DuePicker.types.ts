import type { Instant } from '../../domain/model/records';

export const PICKER_LABEL = 'Due date and time';

export interface DuePickerProps {
  initial: Instant;
  onPick(at: Instant): void;
  /** Only dialogs close by themselves. */
  onClose(): void;
}
