import type { Backup } from '@/schemas/backup/complete';
import { checkBackup, exportDateOf, type OpenedBackup } from '@/schemas/backup/read';
import { findUndoCopy, withUndoCopy } from './device/undoCopy';
import { openRepository, replaceDatabase, type OpenRepository } from './openRepository';
import { NewerDatabaseError } from './storage/sqlite/migrations';

interface BackupSource {
  name: string;
  open: () => Promise<OpenedBackup>;
}

/** What the baker is asked to agree to. */
export interface Proposal {
  name: string;
  exportedAt: Date | null;
  backup: Backup;
  /** Null where her data cannot be read, and its database would be set aside. */
  current: Awaited<ReturnType<OpenRepository['countRecords']>> | null;
  endsEarlierUndo: boolean;
}

export interface ImportSteps {
  onProgress: (step: 'checking' | 'replacing', done: number) => void;
  confirm: (proposal: Proposal) => Promise<boolean>;
}

/** False where the baker backed out. After a failure nothing has changed. */
export async function importBackup(
  source: BackupSource,
  repository: OpenRepository | null,
  { onProgress, confirm, undoable = true }: ImportSteps & { undoable?: boolean },
) {
  onProgress('checking', 0);
  const opened = await source.open();
  const backup = await checkBackup(opened, (done) => onProgress('checking', done));
  const whole = repository && (await repository.isWhole()) ? repository : null;
  const agreed = await confirm({
    name: source.name,
    exportedAt: exportDateOf(opened),
    backup,
    current: whole && (await whole.countRecords()),
    endsEarlierUndo: Boolean(whole && undoable && (await findUndoCopy())),
  });
  if (!agreed) return false;

  const onRows = (done: number) => onProgress('replacing', done);
  onRows(0);
  if (whole) {
    const replace = () => whole.replaceData(backup.bakery, onRows);
    await (undoable ? withUndoCopy(whole, replace) : replace());
  } else {
    await replaceDatabase(backup.bakery, onRows);
  }
  return true;
}

/** An import while the app has no database open. One from a newer release stays as it is. */
export async function importUnopened(source: BackupSource, steps: ImportSteps) {
  const repository = await openRepository().catch((error: unknown) => {
    if (error instanceof NewerDatabaseError) throw error;
    return null;
  });
  return importBackup(source, repository, steps).finally(() => repository?.close());
}
