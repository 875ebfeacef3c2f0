import type { Instant } from '../../domain/model/records';

export interface TimePickerProps {
  label: string;
  value: Instant;
  onPick(at: Instant): void;
  /** Only dialogs close by themselves. */
  onClose(): void;
}
