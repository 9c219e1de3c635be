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

/** Where a new name is like an existing one: that record if she wants it, or null to go on. */
export async function askAboutTwin<Row extends { id: string; name: string }>(
  rows: Row[],
  name: string,
  saved?: Pick<Row, 'id' | 'name'>,
) {
  const twin =
    name !== saved?.name &&
    findTwin(
      rows.filter(({ id }) => id !== saved?.id),
      name,
    );
  if (!twin) return null;
  const answer = await ask({
    title: t('twin.title', { name: twin.name }),
    message: t('twin.message'),
    choices: [
      { answer: 'existing', label: t('twin.useExisting'), variant: 'primary' },
      { answer: 'both', label: t('twin.keepBoth'), variant: 'outlined' },
    ],
    dismiss: t('editor.keepEditing'),
  });
  if (!answer) return 'back';
  return answer === 'existing' ? twin : null;
}
