import { expect } from './app';

// expo-sqlite keeps each of SQLite's files under a random name, behind a header with its real one.
const HEADER_BYTES = 4096;

/** Closes the app, and runs `work` in its origin once SQLite's worker has let go of its files. */
async function whileClosed(page, work, input) {
  await page.goto('/metadata.json');
  let result;
  await expect(async () => (result = await page.evaluate(work, input))).toPass({
    intervals: [100],
  });
  return result;
}

/** SQLite's files by name, each with its bytes. */
export async function databaseFiles(page) {
  const entries = await whileClosed(page, async () => {
    const root = await navigator.storage.getDirectory();
    const handles = await Array.fromAsync((await root.getDirectoryHandle('expo-sqlite')).values());
    const read = async (handle) => new Uint8Array(await (await handle.getFile()).arrayBuffer());
    return Promise.all(handles.map(async (handle) => [handle.name, await read(handle)]));
  });
  const files = entries.map(([entry, content]) => {
    const whole = Buffer.from(content);
    const name = whole.toString('utf8', 1, whole.indexOf(0));
    return [name, { entry, bytes: whole.subarray(HEADER_BYTES) }];
  });
  return Object.fromEntries(files.filter(([name]) => name));
}

/** Rewrites a database's file, and returns what it now holds. */
export async function rewriteDatabase(page, how, name = 'bakery.db') {
  const { entry, bytes } = (await databaseFiles(page))[name];
  const rewritten = await how(bytes);
  await whileClosed(
    page,
    async ({ entry, position, data }) => {
      const root = await navigator.storage.getDirectory();
      const file = await (await root.getDirectoryHandle('expo-sqlite')).getFileHandle(entry);
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.truncate(position);
      await stream.write({ type: 'write', position, data });
      await stream.close();
    },
    { entry, position: HEADER_BYTES, data: Uint8Array.from(rewritten) },
  );
  return rewritten;
}

/** Closes the app and leaves it this much room, or with none given, all that it wants. */
export async function leaveRoom(page, devTools, bytes) {
  await page.goto('/metadata.json');
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  // An open file reserves room beyond its size, so wait until each can be written from here.
  await whileClosed(page, async () => {
    const root = await navigator.storage.getDirectory();
    for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      await (await file.createWritable()).abort();
    }
  });
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
  const quotaSize = bytes === undefined ? undefined : usage + bytes;
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}
