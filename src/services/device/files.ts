import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Fill = (write: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>) => Promise<void>;
export type Readable = Pick<Blob, 'size' | 'arrayBuffer'>;

const PIECE_BYTES = 2 ** 20;

function discard(file: File) {
  if (file.exists) file.delete();
}

/** Leaves the whole file, or none. */
async function writeWhole(file: File, fill: Fill) {
  file.create({ overwrite: true });
  // On a full iPhone a handle reports the failure, where appending with File.write ends the app.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    discard(file);
    throw error;
  }
}

/** Read in pieces: asked for all of a file, Android holds it twice on its small Java heap. */
const readable = (file: File): Readable => ({
  size: file.size,
  async arrayBuffer() {
    const bytes = new Uint8Array(file.size);
    const handle = file.open(FileMode.ReadOnly);
    try {
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        bytes.set(await handle.readBytes(PIECE_BYTES), start);
      }
    } finally {
      handle.close();
    }
    return bytes.buffer;
  },
});

export async function shareFile(name: string, fill: Fill): Promise<void> {
  const file = new File(Paths.cache, name);
  await writeWhole(file, fill);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** On Android the picker's own copy lands outside the folders that Expo Go lets a project read. */
export const PICKER_COPIES = process.env.EXPO_OS === 'ios';

export async function readPicked<Result>(
  { uri }: DocumentPickerAsset,
  read: (file: Readable) => Promise<Result>,
) {
  const copy = PICKER_COPIES ? new File(uri) : new File(Paths.cache, 'picked');
  try {
    // A cloud drive may hand over a pipe, which can be copied but not read in pieces.
    if (!PICKER_COPIES) await new File(uri).copy(copy, { overwrite: true });
    return await read(readable(copy));
  } finally {
    discard(copy);
  }
}

/** The app's own files, which last as long as its database. */
export const keptFiles = {
  names: async () => Paths.document.list().map(({ name }) => name),
  open: async (name: string) => readable(new File(Paths.document, name)),
  remove: async (name: string) => discard(new File(Paths.document, name)),
  async add(name: string, fill: Fill) {
    // It takes its name last, in case the app is closed meanwhile.
    const file = new File(Paths.document, 'unfinished');
    await writeWhole(file, fill);
    file.rename(name);
  },
};
