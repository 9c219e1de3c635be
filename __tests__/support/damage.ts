import { newDatabase } from './bakery';

const PAGE_BYTES = 4096;

export const badHeader = (bytes) => bytes.fill(0x78, 0, 100);

export const cutInHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

/** Wipes the first page of a table or an index. */
export const zeroedPage = (name) => async (bytes) => {
  const database = await newDatabase(Uint8Array.from(bytes));
  const [{ values }] = database.exec('SELECT rootpage FROM sqlite_master WHERE name = ?', [name]);
  const [[page]] = values;
  return bytes.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
};
