import { t } from 'i18next';
import { useState } from 'react';
import { useBackup, type RecordCounts } from '@/hooks/backup';
import { useFormat } from '@/hooks/useFormat';
import type { Backup } from '@/schemas/backup/complete';
import { explain } from '../form/failure';
import { useAction } from '../form/useAction';
import { Card, Section } from '../ui/Card';
import { ask, hideProgress, showProgress } from '../ui/Dialog';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { MenuRow } from './MenuRow';

const COUNTED = ['items', 'recipes', 'orders', 'tasks'] as const;
const NAMES_SHOWN = 5;

function Comparison({ backup, current }: { backup: Backup; current: RecordCounts }) {
  const format = useFormat();
  const { bakery, recounted } = backup;
  const names =
    recounted.slice(0, NAMES_SHOWN).join(', ') + (recounted.length > NAMES_SHOWN ? ', …' : '');
  return (
    <>
      <Card>
        {COUNTED.map((table) => (
          <Figure
            key={table}
            label={t(`backup.counted.${table}`)}
            value={t('backup.counts', {
              now: format.number(current[table]),
              file: format.number(bakery[table].length),
            })}
          />
        ))}
      </Card>
      {recounted.length > 0 && (
        <Notice meaning="low" text={t('backup.recounted', { count: recounted.length, names })} />
      )}
    </>
  );
}

const confirm = async (backup: Backup, current: RecordCounts) =>
  (await ask({
    title: t('backup.confirmTitle'),
    message: t('backup.confirm'),
    body: <Comparison backup={backup} current={current} />,
    choices: [{ answer: true, label: t('backup.replace'), variant: 'danger' }],
  })) ?? false;

export function BackupSection() {
  const { exportData, importData } = useBackup();
  const run = useAction();
  const [outcome, setOutcome] = useState<{ done?: boolean; error?: string }>({});
  const [exporting, setExporting] = useState(false);

  // No progress sheet here: iOS cannot show the share sheet while another is closing.
  async function startExport() {
    setOutcome({});
    setExporting(true);
    await exportData().finally(() => setExporting(false));
  }

  async function startImport() {
    setOutcome({});
    try {
      const onProgress = (step: 'checking' | 'replacing', done: number) =>
        showProgress(t(`backup.${step}`), done);
      setOutcome({ done: await importData({ confirm, onProgress }) });
    } catch (error) {
      setOutcome({ error: t('backup.refused', { cause: explain(error) }) });
    } finally {
      hideProgress();
    }
  }

  return (
    <Section title={t('backup.title')}>
      <Card>
        <MenuRow
          icon="share-outline"
          label={t('backup.export')}
          detail={t(exporting ? 'backup.exporting' : 'backup.exportDetail')}
          onPress={() => run(startExport)}
        />
        <MenuRow
          icon="download-outline"
          label={t('backup.import')}
          detail={t('backup.importDetail')}
          onPress={() => run(startImport)}
        />
      </Card>
      {outcome.done && (
        <Notice role="status" meaning="good" testID="import-done" text={t('backup.done')} />
      )}
      {outcome.error && (
        <Notice role="alert" meaning="bad" testID="import-error" text={outcome.error} />
      )}
    </Section>
  );
}
