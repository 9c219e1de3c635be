import { exportText, newBakery } from './bakery';
import { device } from './device';
import { flourAndSponge } from './drafts';
import { settle, tap } from './screens';

/** Puts a file where the picker will find it. */
export function offerFile(content, name = 'old.json') {
  device.picked = `file:///drive/${name}`;
  device.files.set(device.picked, content);
}

/** A backup from 3 February that holds one item, by this name, and one recipe. */
export async function backupWith(name) {
  const other = await newBakery('memory', () => new Date(2027, 1, 3, 9, 15));
  await flourAndSponge(other, { name });
  return exportText(other);
}

/** Takes a button that replaces the data as far as its question, or through it with `answer`. */
export async function replaceBy(button, answer) {
  await tap(button);
  await settle();
  if (answer) await tap(answer);
}

export const filesIn = (folder) =>
  [...device.files.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`));
