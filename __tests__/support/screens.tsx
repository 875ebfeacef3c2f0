import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '../../src/init/Root';
import { createDevice, settle } from './device';

export const FOCUS_FIELD = 'What are you working on?';
export const BACKLOG_FIELD = 'Add something for later';

/** Runs `work`, then lets the app finish and draw all that follows. */
export async function andSettle(work) {
  await act(async () => {
    await work();
    await settle();
  });
}

export async function openApp(device = createDevice()) {
  render(<Root runtime={await device.launch()} />);
  await andSettle(() => {});
  return device;
}

export function quit(device) {
  screen.unmount();
  device.kill();
}

export const button = (name) => screen.getByRole('button', { name });
export const press = (name) => andSettle(() => fireEvent.press(button(name)));
export const type = (label, text) =>
  andSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const submit = (label, text?) =>
  andSettle(() =>
    fireEvent(screen.getByLabelText(label), 'submitEditing', {
      nativeEvent: { text },
    }),
  );
export const timer = () => screen.getByRole('timer');
export const heading = (name) => screen.getByRole('heading', { name });

/** The last second passes tick by tick, so the screens catch up. */
export async function pass(device, ms) {
  await andSettle(() => device.wait(ms - 1000));
  await andSettle(() => jest.advanceTimersByTime(1000));
  await andSettle(() => device.wait(0));
}

export async function start(title) {
  await type(FOCUS_FIELD, title);
  await press('Start');
}

export async function switchTo(title, note?) {
  await press('Switch');
  await type('What came up?', title);
  if (note) await type('Where did you leave off? (optional)', note);
  await press('Park and start');
}

export async function addForLater(text) {
  await type(BACKLOG_FIELD, text);
  await submit(BACKLOG_FIELD);
}
