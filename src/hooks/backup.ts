import { useQuery, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { dayOf } from '@/domain/days';
import { pickBackupFile, shareBackup } from '@/services/device/backupFile';
import { findUndoCopy } from '@/services/device/undoCopy';
import { importBackup, importUnopened, type ImportSteps } from '@/services/importBackup';
import { noteExport, noteWork } from './exportHistory';
import { RepositoryContext, useRepository } from './useRepository';

export type { Proposal } from '@/services/importBackup';

/** Replaces all the data, after which the app must restart. False where the baker backed out. */
export type Replace = (steps: ImportSteps) => Promise<boolean>;

export function useExport() {
  const repository = useRepository();
  const client = useQueryClient();
  return async () => {
    await shareBackup(`bakery-backup-${dayOf(new Date())}.json`, repository);
    noteExport(client);
  };
}

/** Also for the error screens, which may be shown with no database open. */
export function useImport(): Replace {
  const open = use(RepositoryContext);
  return async (steps) => {
    const file = await pickBackupFile();
    if (!file) return false;
    return open ? importBackup(file, open, steps) : importUnopened(file, steps);
  };
}

/** Null where there is no import to undo. */
export function useLastImport() {
  const repository = useRepository();
  const client = useQueryClient();
  const copy = useQuery({ queryKey: ['undoCopy'], queryFn: findUndoCopy }).data;
  if (!copy) return null;

  const undo: Replace = async (steps) => {
    if (!(await importBackup(copy, repository, { ...steps, undoable: false }))) return false;
    await copy.discard();
    noteWork(client);
    return true;
  };
  return { at: copy.keptAt, undo };
}
