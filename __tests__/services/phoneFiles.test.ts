import { launchedPhone } from '../support/phone';

/** Files by address, and what the user does in the next picker. Null is Cancel. */
const mockDisk = { files: new Map(), choice: null, isFull: false };

jest.mock('expo-file-system', () => {
  const { Platform } = jest.requireActual('react-native');
  const fileAt = (uri) => ({
    size: mockDisk.files.get(uri)?.length,
    write(text) {
      if (mockDisk.isFull) throw new Error('No space left on device');
      mockDisk.files.set(uri, Buffer.from(text));
    },
    arrayBuffer: async () => Uint8Array.from(mockDisk.files.get(uri)).buffer,
    delete: () => mockDisk.files.delete(uri),
  });
  return {
    Directory: {
      async pickDirectoryAsync() {
        if (!mockDisk.choice)
          throw new Error('File picking was cancelled by the user');
        return { createFile: (name) => fileAt(`${mockDisk.choice}/${name}`) };
      },
    },
    File: {
      async pickFileAsync() {
        if (!mockDisk.choice) return { result: null, canceled: true };
        // iOS gives the app a copy of its own.
        const uri = Platform.OS === 'ios' ? 'inbox/copy' : mockDisk.choice;
        mockDisk.files.set(uri, mockDisk.files.get(mockDisk.choice));
        return { result: fileAt(uri), canceled: false };
      },
    },
  };
});

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone;
  beforeEach(async () => {
    Object.assign(mockDisk, { files: new Map(), choice: null, isFull: false });
    phone = await launchedPhone(os);
    await phone.add('Résumé 日本語 😀', null);
  });

  test('a copy is saved to the chosen folder and restored, and is the only file left', async () => {
    mockDisk.choice = 'Documents';
    await phone.act('saveCopy');
    expect(phone.state().message.text).toBe('Your copy is saved.');
    const before = phone.rows('tasks');
    await phone.act('deleteAllData');

    mockDisk.choice = 'Documents/task-timer-2027-01-06-14-00-00.json';
    await phone.act('restoreCopy', await phone.act('chooseCopy'));
    expect(phone.rows('tasks')).toEqual(before);
    expect([...mockDisk.files.keys()]).toEqual([mockDisk.choice]);
  });

  test('cancelling either picker says nothing, and a full disk says so', async () => {
    await phone.act('saveCopy');
    expect([await phone.act('chooseCopy'), phone.state().message]).toEqual([
      null,
      null,
    ]);
    Object.assign(mockDisk, { choice: 'Documents', isFull: true });
    await phone.act('saveCopy');
    expect(phone.state().message.isProblem).toBe(true);
  });
});
