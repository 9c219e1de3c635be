import { t } from 'i18next';
import type { Order } from '@/domain/records';

export const customerName = (order: Pick<Order, 'customerLabel'>) =>
  order.customerLabel || t('order.noName');
