import type { DecimalMark } from '@/domain/typedNumbers';

/**
 * The mark that figures are printed with, so that each reads back as it is shown. The one that iOS
 * reports follows the phone's region, and can differ from its language's.
 */
export const decimalMarkOf = (tag: string): DecimalMark =>
  (0.5).toLocaleString(tag).includes(',') ? ',' : '.';
