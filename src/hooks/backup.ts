import { useMutation } from '@tanstack/react-query';
import { dayOf } from '@/domain/days';
import type { Backup } from '@/schemas/backup/complete';
import { checkBackup } from '@/schemas/backup/read';
import { openBackupFile, pickBackupFile } from '@/services/device/backupFile';
import { shareFile } from '@/services/device/files';
import type { Repository } from '@/services/repository';
import { useReloadAll } from './mutations/useReloadAll';
import { useRepository } from './useRepository';

export type RecordCounts = Awaited<ReturnType<Repository['countRecords']>>;

interface ImportSteps {
  onProgress: (step: 'checking' | 'replacing', done: number) => void;
  confirm: (backup: Backup, current: RecordCounts) => Promise<boolean>;
}

export function useBackup() {
  const repository = useRepository();
  const replaceData = useMutation({
    mutationFn: (args: Parameters<Repository['replaceData']>) => repository.replaceData(...args),
    onSuccess: useReloadAll(),
  });

  return {
    exportData: () => shareFile(`bakery-backup-${dayOf(new Date())}.json`, repository.exportData),

    /** False where the baker backed out. */
    async importData({ onProgress, confirm }: ImportSteps) {
      const file = await pickBackupFile();
      if (!file) return false;
      onProgress('checking', 0);
      const opened = await openBackupFile(file);
      const backup = await checkBackup(opened, (done) => onProgress('checking', done));
      if (!(await confirm(backup, await repository.countRecords()))) return false;
      onProgress('replacing', 0);
      await replaceData.mutateAsync([backup.bakery, (done) => onProgress('replacing', done)]);
      return true;
    },
  };
}
