import { t } from 'i18next';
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
