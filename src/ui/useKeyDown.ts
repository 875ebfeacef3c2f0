/** React Native reports no key presses outside a text field. */
export const useKeyDown: (
  listener: (event: KeyboardEvent) => void,
) => void = () => {};
