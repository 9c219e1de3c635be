import { t } from 'i18next';
import { dayOf } from '@/domain/days';
import { standingCost, type SavedOrder } from '@/domain/orderLife';
import type { OrderStatus } from '@/domain/records';
import { isQuote } from '@/domain/statuses';
import { useDeleteOrder, useSaveOrder } from '@/hooks/mutations/orders';
import { useGenerateTasks } from '@/hooks/mutations/tasks';
import { useCatalog } from '@/hooks/queries/catalog';
import { useFormat } from '@/hooks/useFormat';
import { useShowDay } from '@/hooks/usePickedDay';
import type { OrderForm, OrderSubmission } from '@/schemas/forms/order';
import type { FormOf } from '../../form/bound';
import { confirmSave } from '../../form/confirmations';
import { useEditor } from '../../form/useEditor';
import { announceNewOrder } from '../../navigation/justSaved';
import { openShopping } from '../../shopping/ShoppingButton';
import { toast } from '../../ui/Toast';
import { askAboutChange, confirmRelease } from './orderQuestions';

export function useOrderActions(
  form: FormOf<OrderForm>,
  schema: OrderForm,
  saved: SavedOrder | null,
) {
  const editor = useEditor(form, schema, '/orders');
  const format = useFormat();
  const catalog = useCatalog();
  const saveOrder = useSaveOrder(saved?.id ?? null);
  const deleteOrder = useDeleteOrder();
  const generateTasks = useGenerateTasks();
  const showDay = useShowDay();

  /** The order's id, or null where she backed out of a question. */
  async function store({ draft, refresh }: OrderSubmission) {
    const answers = await askAboutChange(saved, draft);
    if (!answers) return null;
    const id = await saveOrder.mutateAsync({ draft, choices: { ...answers, refresh } });
    if (!saved) announceNewOrder(draft);
    if (draft.dueAt !== saved?.dueAt) showDay(dayOf(draft.dueAt));
    return id;
  }

  const saveAs = (status?: OrderStatus, news?: string) =>
    editor.submit(async (typed) => {
      const draft = { ...typed.draft, status: status ?? typed.draft.status };
      if (await store({ ...typed, draft }))
        editor.finish(news ?? t(isQuote(draft) ? 'quote.saved' : 'order.saved'));
    });

  async function addTasks(id: string) {
    const count = await generateTasks.mutateAsync(id);
    toast.success(count > 0 ? t('order.tasksAdded', { count }) : t('order.tasksExist'));
  }

  const openCopy = (id: string) => editor.leave({ pathname: '/order/new', params: { copy: id } });

  /** Goes on with the stored order, once any changes are saved. */
  function withStored(label: string, next: (id: string, wasSaved: boolean) => unknown) {
    if (saved && !editor.isDirty) return editor.run(() => next(saved.id, false));
    editor.submit(async (typed) => {
      const id = (await confirmSave(label)) && (await store(typed));
      if (id) await next(id, true);
    });
  }

  return {
    saving: saveOrder.isPending,
    cancel: editor.cancel,
    save: () => saveAs(),
    saveAsQuote: () => saveAs('quote'),

    acceptQuote() {
      const drift = saved ? standingCost(saved, catalog, new Date()).drift : 0;
      saveAs(
        'planned',
        t(drift === 0 ? 'quote.accepted' : 'quote.acceptedMoved', { drift: format.drift(drift) }),
      );
    },

    generateTasks: () =>
      withStored(t('order.saveAndGenerate'), (id, wasSaved) => {
        if (wasSaved) editor.leave();
        return addTasks(id);
      }),

    openShopping: () =>
      withStored(t('editor.saveAndGoOn'), (_, wasSaved) =>
        wasSaved ? editor.leave('/shopping') : openShopping(),
      ),

    duplicate: () => withStored(t('order.saveAndDuplicate'), openCopy),

    remove: () =>
      editor.run(async () => {
        const choices = saved && (await confirmRelease(saved, 'delete'));
        if (!choices) return;
        await deleteOrder.mutateAsync({ id: saved.id, choices });
        editor.finish(t('editor.deleted'));
      }),
  };
}
