import i18next from 'i18next';

/** Intl through i18next, which keeps each formatter that it builds. */
export const intl = (tag: string, kind: 'number' | 'datetime', value: unknown, options: object) =>
  i18next.services.formatter?.format(value, kind, tag, options) ?? String(value);
