import { MAIN_FILE } from '../../db/files';

// In a browser, expo-sqlite keeps each file under a random name, behind a header that says which it is.
const POOL_FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
/** The name, its flags and their digest. */
const LABEL_BYTES = 524;
const LABEL_KEY = 'pool-label';

const openPool = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, {
    create: true,
  });
const readLabel = async (file: Blob) =>
  String.fromCharCode(
    ...new Uint8Array(await file.slice(0, LABEL_BYTES).arrayBuffer()),
  );

async function find(
  name: string,
): Promise<{ file: File; label: string } | null> {
  for await (const handle of (await openPool()).values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const label = await readLabel(file);
    if (label.startsWith(`/${name}\0`)) return { file, label };
  }
  return null;
}

export async function readFromPool(name: string): Promise<Blob | undefined> {
  return (await find(name))?.file.slice(HEADER_BYTES);
}

export async function rememberLabel(): Promise<void> {
  const found = await find(MAIN_FILE);
  if (found)
    localStorage.setItem(
      LABEL_KEY,
      JSON.stringify([found.file.name, btoa(found.label)]),
    );
}

export const forgetLabel = (): void => localStorage.removeItem(LABEL_KEY);

/** expo-sqlite empties a file whose label is damaged, without a word. So before it looks, the label is put back. */
export async function mendLabel(): Promise<boolean> {
  const [name, encoded] = JSON.parse(
    localStorage.getItem(LABEL_KEY) ?? '[]',
  ) as string[];
  if (!name || !encoded) return false;
  const handle = await (await openPool()).getFileHandle(name);
  const file = await handle.getFile();
  const label = atob(encoded);
  if (file.size <= HEADER_BYTES || (await readLabel(file)) === label)
    return false;
  const writer = await handle.createWritable({ keepExistingData: true });
  await writer.write(
    Uint8Array.from(label, (character) => character.charCodeAt(0)),
  );
  await writer.close();
  return true;
}
