import { useNavigation } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useExport, useImport, useLastImport } from '@/hooks/backup';
import { useLastExport } from '@/hooks/exportHistory';
import { useFormat } from '@/hooks/useFormat';
import { ExportReminder } from '../backup/ExportReminder';
import { replacement } from '../backup/replacement';
import { useReplace } from '../backup/useReplace';
import { useAction } from '../form/useAction';
import { Card, Section } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { MenuRow } from './MenuRow';

export function BackupSection() {
  const format = useFormat();
  const navigation = useNavigation();
  const exportData = useExport();
  const importData = useImport();
  const exportedOn = useLastExport();
  const lastImport = useLastImport();
  const replace = useReplace();
  const run = useAction();
  const [done, setDone] = useState(replacement.toReport);
  const [exporting, setExporting] = useState(false);

  function clearNotices() {
    replacement.reported();
    setDone(null);
    replace.clearFailure();
  }

  useEffect(() => navigation.addListener('blur', clearNotices));

  function start(action: () => Promise<void>) {
    clearNotices();
    run(action);
  }

  // No progress sheet here: iOS cannot show the share sheet while another is closing.
  function runExport() {
    setExporting(true);
    return exportData().finally(() => setExporting(false));
  }

  const lastExport = exportedOn
    ? t('backup.export.last', { day: format.day(exportedOn) })
    : t('backup.export.never');

  return (
    <Section title={t('backup.title')}>
      {done && (
        <Notice role="status" meaning="good" testID="import-done" text={t(`backup.${done}.done`)} />
      )}
      {replace.failure}
      <ExportReminder />
      <Card>
        <MenuRow
          icon="share-outline"
          label={t('backup.export.label')}
          detail={exporting ? t('backup.export.writing') : lastExport}
          onPress={() => start(runExport)}
        />
        <MenuRow
          icon="download-outline"
          label={t('backup.import.label')}
          detail={t('backup.import.detail')}
          onPress={() => start(() => replace.start('import', importData))}
        />
        {lastImport && (
          <MenuRow
            icon="arrow-undo-outline"
            label={t('backup.undo.label')}
            detail={t('backup.undo.detail', { when: format.moment(lastImport.at) })}
            onPress={() => start(() => replace.start('undo', lastImport.undo))}
          />
        )}
      </Card>
    </Section>
  );
}
