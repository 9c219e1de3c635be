import type * as Phone from './files';

export const shareFile: typeof Phone.shareFile = async (name, fill) => {
  const pieces: BlobPart[] = [];
  await fill(async (piece) => void pieces.push(piece));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
};

export const PICKER_COPIES = false;

export const readPicked: typeof Phone.readPicked = ({ file }, read) => read(file ?? new Blob());

const folder = () => navigator.storage.getDirectory();

export const keptFiles: typeof Phone.keptFiles = {
  async names() {
    const names: string[] = [];
    for await (const entry of (await folder()).values()) {
      // A file stays empty until all of it is written.
      if (entry.kind === 'file' && (await entry.getFile()).size > 0) names.push(entry.name);
    }
    return names;
  },
  open: async (name) => (await (await folder()).getFileHandle(name)).getFile(),
  remove: async (name) => (await folder()).removeEntry(name),
  async add(name, fill) {
    const file = await (await folder()).getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    try {
      await fill((bytes) => stream.write(bytes));
      await stream.close();
    } catch (error) {
      await stream.abort();
      throw error;
    }
  },
};
