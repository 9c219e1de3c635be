import { t } from 'i18next';
import { findTwin } from '@/domain/names';
import { ask } from '../ui/Dialog';

/** For a button that is not Save, but has to save before it can go on. */
export const confirmSave = (label: string) =>
  ask({
    title: t('editor.saveFirstTitle'),
    message: t('editor.saveFirst'),
    choices: [{ answer: true, label, variant: 'primary' }],
  });

export const confirmDiscard = () =>
  ask({
    title: t('editor.discardTitle'),
    message: t('editor.discardMessage'),
    choices: [{ answer: true, label: t('editor.discard'), variant: 'danger' }],
    dismiss: t('editor.keepEditing'),
  });

export const confirmDelete = (name: string) =>
  ask({
    title: t('editor.deleteTitle', { name }),
    message: t('editor.deleteMessage'),
    choices: [{ answer: true, label: t('action.delete'), variant: 'danger' }],
  });

interface NameCheck<Row> {
  name: string;
  among: Row[];
  saved?: { id: string; name: string };
  onUseExisting: (twin: Row) => void;
}

/** Asks where a new name is like an existing one. True where the save is to go on. */
export async function confirmName<Row extends { id: string; name: string }>(check: NameCheck<Row>) {
  const { name, among, saved, onUseExisting } = check;
  const others = among.filter(({ id }) => id !== saved?.id);
  const twin = name !== saved?.name && findTwin(others, name);
  if (!twin) return true;

  const answer = await ask({
    title: t('twin.title', { name: twin.name }),
    message: t('twin.message'),
    choices: [
      { answer: 'existing', label: t('twin.useExisting'), variant: 'primary' },
      { answer: 'both', label: t('twin.keepBoth'), variant: 'outlined' },
    ],
    dismiss: t('editor.keepEditing'),
  });
  if (answer === 'existing') onUseExisting(twin);
  return answer === 'both';
}
