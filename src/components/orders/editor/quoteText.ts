import { t } from 'i18next';
import { lookUp, type Catalog } from '@/domain/catalog';
import type { CostedTier, Quote } from '@/domain/quote';
import { byPan } from '@/domain/scaling';
import type { Format } from '@/i18n/format';

function tierLine(
  { parts, recipeId, size, pan, count, servings }: CostedTier,
  recipes: Catalog['recipes'],
  format: Format,
) {
  const times = count === 1 ? '' : `${format.number(count)} × `;
  const shape = pan ? `${format.size(size ?? byPan(pan), lookUp(recipes, recipeId))}: ` : '';
  const flavours = parts.map((part) => lookUp(recipes, part.recipeId).name).join(', ');
  const serves = servings ? ` (${format.servings(servings)})` : '';
  return `• ${pan || !servings ? times : ''}${shape}${flavours}${serves}`;
}

/** What the customer is sent. It is built from these few fields, so no cost or note can reach it. */
export function quoteText(
  customer: string,
  { order: { dueAt, salePrice }, tiers, tierServings, servings }: Quote,
  recipes: Catalog['recipes'],
  format: Format,
) {
  return [
    [customer ? t('quote.for', { customer }) : t('status.quote'), format.fullDate(dueAt)],
    // The tiers' own servings would not add up to a number that she typed.
    tiers.map((tier) =>
      tierLine(servings === tierServings ? tier : { ...tier, servings: 0 }, recipes, format),
    ),
    [
      servings && t('quote.serves', { servings }),
      t('quote.price', { price: format.money(salePrice) }),
    ],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
