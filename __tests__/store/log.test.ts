import { createDevice, launchedDevice } from '../support/device';

test('a fault in the app is told apart from full storage, and logged without the user’s words', async () => {
  const device = createDevice();
  device.services.newId = () => {
    throw new TypeError('"Secret.txt:1:2" is not a function');
  };
  await device.launch();
  expect(await device.act('start', 'Secret')).toBe(false);
  expect(device.state().message.text).toMatch(/^Something went wrong/);

  const { services } = await device.relaunch();
  expect(services.log.lines()).toEqual([
    expect.stringMatching(/saving: .*is not a function/),
  ]);
  expect(services.log.lines()[0]).not.toContain('Secret');
});

test('the log is bounded, and goes with Delete all data', async () => {
  const device = await launchedDevice();
  const { log } = device.runtime.services;
  device.faults.failAll = true;
  for (let count = 0; count < 70; count++) await device.act('start', 'Call');
  expect(log.lines()).toHaveLength(50);
  expect(log.lines()[0]).toContain('StorageError · disk I/O error');

  device.faults.failAll = false;
  await device.act('deleteAllData');
  expect(log.lines()).toEqual([]);
});
