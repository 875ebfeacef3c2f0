/** The browser lacks the storage that the app needs, or did not load the code that reaches it. */
export class UnusableError extends Error {
  constructor(readonly why: 'unsupported' | 'unloaded') {
    super(why);
  }
}
