import { t } from 'i18next';
import { dayOf } from '@/domain/days';
import { quoteOrder, type SavedOrder } from '@/domain/quote';
import type { OrderDraft } from '@/domain/records';
import { useDeleteOrder, useSaveOrder, type Release } from '@/hooks/mutations/orders';
import { useGenerateTasks } from '@/hooks/mutations/tasks';
import { useCatalog } from '@/hooks/queries/catalog';
import { useRemember } from '@/hooks/queries/remembered';
import type { OrderForm } from '@/schemas/forms/order';
import type { FormOf } from '../../form/bound';
import { confirmSave } from '../../form/confirmations';
import { useEditor } from '../../form/useEditor';
import { toast } from '../../ui/Toast';
import { confirmRelease } from './confirmRelease';

export function useOrderActions(form: FormOf<OrderForm>, saved: SavedOrder | null) {
  const editor = useEditor(form, '/orders');
  const catalog = useCatalog();
  const saveOrder = useSaveOrder(saved?.id ?? null);
  const deleteOrder = useDeleteOrder();
  const generateTasks = useGenerateTasks();
  const showDay = useRemember('calendarDay');

  /** The order's id, or null where the baker backed out of cancelling it. */
  async function store(draft: OrderDraft) {
    let release: Release | null = {};
    if (saved && saved.status !== 'cancelled' && draft.status === 'cancelled') {
      release = await confirmRelease(saved, 'cancel');
    }
    if (!release) return null;

    const id = await saveOrder.mutateAsync({ draft, release });
    if (draft.dueAt !== saved?.dueAt) showDay(dayOf(draft.dueAt));
    return id;
  }

  async function addTasks(id: string) {
    const count = await generateTasks.mutateAsync(id);
    toast.success(count > 0 ? t('order.tasksAdded', { count }) : t('order.tasksExist'));
  }

  const openCopy = (id: string) => editor.leave({ pathname: '/order/new', params: { copy: id } });

  /** Goes on with the stored order, once any changes are saved. */
  const afterSaving = (label: string, next: (id: string) => unknown) =>
    editor.submit(async (draft) => {
      const id = (await confirmSave(label)) && (await store(draft));
      if (id) await next(id);
    });

  return {
    cancel: editor.cancel,
    saving: saveOrder.isPending,

    save: () =>
      editor.submit(async (draft) => {
        if (!(await store(draft))) return;
        editor.finish(t('order.saved'));
      }),

    generateTasks() {
      // An edited recipe leaves stock to apply, and the shopping list depends on it.
      const isSettled = saved && !editor.isDirty && !quoteOrder(saved, saved, catalog).movesStock;
      if (isSettled) return editor.run(() => addTasks(saved.id));
      afterSaving(t('order.saveAndGenerate'), (id) => {
        editor.leave();
        return addTasks(id);
      });
    },

    duplicate() {
      if (saved && !editor.isDirty) editor.run(() => openCopy(saved.id));
      else afterSaving(t('order.saveAndDuplicate'), openCopy);
    },

    remove: () =>
      editor.run(async () => {
        const release = saved && (await confirmRelease(saved, 'delete'));
        if (!release) return;
        await deleteOrder.mutateAsync({ id: saved.id, release });
        editor.finish(t('editor.deleted'));
      }),
  };
}
