import { usePreventRemove, type Href } from 'expo-router';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { goBack } from '../shell/navigation';
import { ask } from '../ui/Dialog';
import { toast } from '../ui/Toast';
import { useAction } from './useAction';
import { useDirty } from './useDirty';
import type { SchemaForm } from './useSchemaForm';

/** For a button that is not Save, but has to save before it can go on. */
export const confirmSave = (label: string) =>
  ask({
    title: t('editor.saveFirstTitle'),
    message: t('editor.saveFirst'),
    choices: [{ answer: true, label, kind: 'main' }],
  });

/** What every editor does: save once, report a failure, and ask before typing is thrown away. */
export function useEditor<Values extends FieldValues, Output extends FieldValues>(
  form: SchemaForm<Values, Output>,
  home: Href,
) {
  const { isDirty, wasDirty } = useDirty(form.subscribe);
  const [unguarded, setUnguarded] = useState(false);
  const hasLeft = useRef(false);
  const runOnce = useAction();

  async function confirmDiscard() {
    return ask({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      choices: [{ answer: true, label: t('editor.discard'), kind: 'danger' }],
      dismiss: t('editor.keepEditing'),
    });
  }

  const allowLeaving = usePreventRemove(wasDirty && !unguarded, async ({ repeat }) => {
    if (await confirmDiscard()) leave(repeat);
  });

  function leave(go = () => goBack(home)) {
    hasLeft.current = true;
    setUnguarded(true);
    allowLeaving();
    go();
  }

  // A screen stays under the finger while it slides away.
  const run = (action: () => unknown) => runOnce(() => hasLeft.current || action());

  return {
    isDirty,
    leave,
    run,
    cancel: () => run(async () => (!isDirty() || (await confirmDiscard())) && leave()),
    submit: (save: (values: Output) => unknown) =>
      run(async () => {
        const values = await form.read();
        return values ? save(values) : toast.error(t('editor.checkFields'));
      }),
    /** Deletes after a plain confirmation. */
    remove: (name: string, remove: () => Promise<unknown>) =>
      run(async () => {
        const sure = await ask({
          title: t('editor.deleteTitle', { name }),
          message: t('editor.deleteMessage'),
          choices: [{ answer: true, label: t('action.delete'), kind: 'danger' }],
        });
        if (!sure) return;
        await remove();
        leave();
        toast.success(t('editor.deleted'));
      }),
  };
}
