import { openBackup } from '@/schemas/backup/read';
import type { Repository } from '../repository';
import { backupOf, textOf } from './backupFile';
import { keptFiles } from './files';

const NAME = /^before-import-(\d+)\.json$/;

const timeOf = (name: string) => Number(name.replace(NAME, '$1'));

const copies = async () => (await keptFiles.names()).filter((name) => NAME.test(name)).sort();

/** A copy that stays behind costs only space, so it must not change what the baker is told. */
const discard = (name: string) => keptFiles.remove(name).catch(() => {});

/** Keeps a backup of what `replace` overwrites. The copy before it goes once that has succeeded. */
export async function withUndoCopy(repository: Repository, replace: () => Promise<void>) {
  const earlier = await copies();
  // Always the latest name, even where the phone's clock has been set back.
  const name = `before-import-${Math.max(Date.now(), ...earlier.map((copy) => timeOf(copy) + 1))}.json`;
  await keptFiles.add(name, backupOf(repository));
  try {
    await replace();
  } catch (error) {
    await discard(name);
    throw error;
  }
  await Promise.all(earlier.map(discard));
}

export async function findUndoCopy() {
  const name = (await copies()).at(-1);
  if (!name) return null;
  return {
    name,
    keptAt: new Date(timeOf(name)),
    open: async () => openBackup(await textOf(await keptFiles.open(name))),
    discard: () => discard(name),
  };
}
