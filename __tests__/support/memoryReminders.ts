import { schedulers } from '../../src/services/reminders/notification';

/** Stands in for the system's notifications, and outlives the app as they do. */
export function createMemoryReminders() {
  let listener = null;
  let launchingAnswer = null;

  const system = {
    permission: 'granted',
    /** What the user says when asked. A promise keeps them thinking. */
    answerWhenAsked: 'granted',
    timesAsked: 0,
    isBroken: false,
    pending: new Map(),
    shown: new Map(),
    /** Everything ever delivered. */
    sent: [],

    fire(id) {
      const reminder = system.pending.get(id);
      system.pending.delete(id);
      system.shown.set(id, reminder);
      system.sent.push(reminder);
    },

    fireDue() {
      for (const { id, fireAt } of system.pending.values())
        if (fireAt <= Date.now()) system.fire(id);
    },

    async answer(id, answer) {
      if (listener) await listener(id, answer);
      else launchingAnswer = [id, answer];
    },

    ...schedulers(
      async () => system.permission,
      async (reminder) => {
        if (system.isBroken) throw new Error('could not schedule');
        system.pending.set(reminder.id, reminder);
      },
    ),

    async cancel(id) {
      system.pending.delete(id);
      system.shown.delete(id);
    },

    heldIds: async () => [...system.pending.keys(), ...system.shown.keys()],

    async requestPermission() {
      system.timesAsked += 1;
      system.permission = await system.answerWhenAsked;
    },

    onAnswer(next) {
      listener = next;
      if (launchingAnswer) void next(...launchingAnswer);
      launchingAnswer = null;
      return () => (listener = null);
    },

    openSystemSettings: jest.fn(),
  };
  return system;
}
