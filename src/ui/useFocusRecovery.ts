/** A phone's screen reader finds its own next place. */
export function useFocusRecovery(): void {}
