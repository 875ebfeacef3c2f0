/** A title and an explanation for each phase. */
export const UNAVAILABLE_WORDS = {
  elsewhere: [
    'The app is open in another tab',
    'It works in one tab at a time. Your timer and tasks come with you.',
  ],
  damaged: [
    'Your data is damaged or missing',
    'Whichever way you go on, the file as it is now is kept.',
  ],
  newer: [
    'Your data is from a newer version',
    'It has been left untouched. Update the app to carry on.',
  ],
  unreadable: [
    'Couldn’t open your data',
    'It has been left untouched. Storage may be full or busy. Free some space, then try again.',
  ],
  unsupported: [
    'This browser can’t keep your data',
    'The app needs a browser’s private file storage, which is missing or blocked here. Use an ordinary window at an HTTPS address, allow site data, or try another browser.',
  ],
  unloaded: [
    'Part of the app didn’t load',
    'Your data is untouched. Check your connection, then try again.',
  ],
} as const;
