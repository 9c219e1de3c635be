import { t } from 'i18next';
import type { Proposal } from '@/hooks/backup';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../ui/Card';
import { ask } from '../ui/Dialog';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { ReplaceKind } from './replacement';

const COUNTED = ['items', 'recipes', 'orders', 'tasks'] as const;
const NAMES_SHOWN = 5;

function Comparison({ kind, proposal }: { kind: ReplaceKind; proposal: Proposal }) {
  const format = useFormat();
  const { name, exportedAt, backup, current, endsEarlierUndo } = proposal;
  const { bakery, recounted } = backup;
  const when = exportedAt ? format.moment(exportedAt) : t('backup.unknownDate');
  const names =
    recounted.slice(0, NAMES_SHOWN).join(', ') + (recounted.length > NAMES_SHOWN ? ', …' : '');

  function countsOf(table: (typeof COUNTED)[number]) {
    const file = format.number(bakery[table].length);
    if (!current) return t('backup.countInFile', { file });
    return t(`backup.${kind}.counts`, { now: format.number(current[table]), file });
  }

  return (
    <>
      <Text>{t(`backup.${kind}.confirm`, { name, when })}</Text>
      <Card>
        {COUNTED.map((table) => (
          <Figure key={table} label={t(`backup.counted.${table}`)} value={countsOf(table)} />
        ))}
      </Card>
      {!current && <Notice meaning="low" text={t('backup.setsAside')} />}
      {endsEarlierUndo && <Notice meaning="info" text={t('backup.endsEarlierUndo')} />}
      {recounted.length > 0 && (
        <Notice meaning="low" text={t('backup.recounted', { count: recounted.length, names })} />
      )}
    </>
  );
}

export const confirmReplace = async (kind: ReplaceKind, proposal: Proposal) =>
  (await ask({
    title: t(`backup.${kind}.confirmTitle`),
    body: <Comparison kind={kind} proposal={proposal} />,
    choices: [{ answer: true, label: t(`backup.${kind}.agree`), variant: 'danger' }],
  })) ?? false;
