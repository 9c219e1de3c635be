import type { Href } from 'expo-router';
import { t } from 'i18next';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { toast } from '../ui/Toast';
import { confirmDelete } from './confirmations';
import { useLeave } from './useLeave';

/** What every editor does: save once, report a failure, and ask before typing is thrown away. */
export function useEditor<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  schema: z.ZodType<Output, Values>,
  home: Href,
  { startsDirty = false } = {},
) {
  const isDirty = useFormState({ control: form.control }).isDirty || startsDirty;
  const { leave, run, cancel } = useLeave(home, isDirty);

  function finish(news: string, next?: Href) {
    leave(next);
    toast.success(news);
  }

  return {
    isDirty,
    leave,
    finish,
    run,
    cancel,
    submit: (save: (values: Output) => unknown) =>
      run(() => {
        const { success, data } = schema.safeParse(form.getValues());
        // handleSubmit redraws every field, so it is kept for marking faults.
        return success
          ? save(data)
          : form.handleSubmit(save, () => toast.error(t('editor.checkFields')))();
      }),
    /** Deletes after a confirmation, unless `check` refuses first. */
    remove: (name: string, remove: () => Promise<unknown>, check?: () => Promise<void>) =>
      run(async () => {
        await check?.();
        if (!(await confirmDelete(name))) return;
        await remove();
        finish(t('editor.deleted'));
      }),
  };
}
