import type { Href } from 'expo-router';
import { t } from 'i18next';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { afterPaint } from '@/hooks/afterPaint';
import { useClose } from '../shell/navigation';
import { ask } from '../ui/Dialog';
import { toast } from '../ui/Toast';
import { LeaveGuard, type Guard } from './LeaveGuard';
import { useAction } from './useAction';
import type { SchemaForm } from './useSchemaForm';

/** For a button that is not Save, but has to save before it can go on. */
export const confirmSave = (label: string) =>
  ask({
    title: t('editor.saveFirstTitle'),
    message: t('editor.saveFirst'),
    choices: [{ answer: true, label, kind: 'main' }],
  });

const confirmDiscard = () =>
  ask({
    title: t('editor.discardTitle'),
    message: t('editor.discardMessage'),
    choices: [{ answer: true, label: t('editor.discard'), kind: 'danger' }],
    dismiss: t('editor.keepEditing'),
  });

/** What every editor does: save once, report a failure, and ask before typing is thrown away. */
export function useEditor<Values extends FieldValues, Output extends FieldValues>(
  form: SchemaForm<Values, Output>,
  home: Href,
) {
  const guard = useRef<Guard>(null);
  const runOnce = useAction();
  const { close, isClosed } = useClose(home);
  const isDirty = () => guard.current?.isDirty() ?? false;

  function leave(next?: Href) {
    guard.current?.lift();
    close(next);
  }

  /** The toast starts out of sight, so drawing it must not hold up the closing. */
  function finish(news: string, next?: Href) {
    leave(next);
    afterPaint(() => toast.success(news));
  }

  async function discard(go: () => void) {
    if (isDirty() && !(await confirmDiscard())) return;
    guard.current?.lift();
    go();
  }

  const run = (action: () => unknown) => runOnce(() => isClosed() || action());

  return {
    isDirty,
    leave,
    finish,
    run,
    /** The editor's part of an EditorScreen's props. */
    frame: {
      onCancel: () => run(() => discard(close)),
      guard: <LeaveGuard ref={guard} subscribe={form.subscribe} onBlocked={discard} />,
    },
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
        finish(t('editor.deleted'));
      }),
  };
}
