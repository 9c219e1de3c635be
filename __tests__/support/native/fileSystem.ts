import { device } from '../device';

// expo-file-system as its Kotlin and Swift behave inside Expo Go, where the rules are strictest.

const CACHE = 'file:///cache';
const DOCUMENTS = 'file:///documents';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

const isAllowed = (uri) => [CACHE, DOCUMENTS, 'content:/'].some((to) => uri.startsWith(`${to}/`));

function allowed(uri) {
  if (!isAllowed(uri)) throw new Error(`No permission for ${uri}`);
  return uri;
}

function bytesAt(uri) {
  const content = device.files.get(uri.replace(/^content:/, 'file:')) ?? new Error('No such file');
  if (content instanceof Error) throw content;
  return Buffer.from(content);
}

function append(uri, bytes) {
  const fits = Buffer.from(bytes).subarray(0, device.freeBytes);
  device.files.set(uri, device.files.get(uri) + fits);
  device.freeBytes -= fits.length;
  if (fits.length < bytes.length) throw new Error('No space left on device');
}

export function copyFile(from, to) {
  device.files.set(to, '');
  append(to, bytesAt(from));
}

function vacant(uri, overwrite) {
  if (device.files.has(allowed(uri)) && !overwrite) throw new Error(`${uri} already exists`);
  return uri;
}

export class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return isAllowed(this.uri) && device.files.has(this.uri);
  }
  get size() {
    return this.exists ? bytesAt(this.uri).length : 0;
  }
  create({ overwrite } = {}) {
    device.files.set(vacant(this.uri, overwrite), '');
  }
  delete() {
    if (!device.files.delete(allowed(this.uri))) throw new Error('No such file');
  }
  rename(name) {
    const uri = vacant(this.uri.replace(/[^/]+$/, name));
    device.files.set(uri, device.files.get(this.uri));
    this.delete();
    this.uri = uri;
  }
  async copy(to, { overwrite } = {}) {
    copyFile(allowed(this.uri), vacant(to.uri, overwrite));
  }
  open(mode) {
    // A cloud drive's file is a pipe, which has no position for a handle to read from.
    if (this.uri.startsWith('content:')) throw new Error('Illegal seek');
    let unread = bytesAt(allowed(this.uri));
    const only = (needed) => {
      if (mode !== needed) throw new Error(`The handle is ${mode}`);
    };
    return {
      close: () => (mode = 'closed'),
      writeBytes: async (bytes) => (only(FileMode.WriteOnly), append(this.uri, bytes)),
      async readBytes(length) {
        only(FileMode.ReadOnly);
        const piece = unread.subarray(0, length);
        unread = unread.subarray(length);
        device.largestRead = Math.max(device.largestRead, piece.length);
        return piece;
      },
    };
  }
}

const folder = (uri) => ({
  uri,
  list: () =>
    [...device.files.keys()].filter((at) => at.startsWith(`${uri}/`)).map((at) => new File(at)),
});

export const Paths = { cache: folder(CACHE), document: folder(DOCUMENTS) };
