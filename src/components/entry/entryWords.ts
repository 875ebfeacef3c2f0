/** Naming the next task, in the app and in the menu bar: with nothing current, and with a task to park. */
export const ENTRY_WORDS = {
  start: {
    name: 'New task',
    field: 'What are you working on?',
    confirm: 'Start',
  },
  switch: { name: 'Switch', field: 'What came up?', confirm: 'Park and start' },
};

export const NOTE_LABEL = 'Where did you leave off? (optional)';
