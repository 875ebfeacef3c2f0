import type { Instant } from '../../domain/model/records';

export interface TimePickerProps {
  label: string;
  value: Instant;
  onPick(at: Instant): void;
  /** Enter, where the picker is a field. */
  onSubmit?(): void;
  /** Only dialogs close by themselves. */
  onClose(): void;
}
