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
  // Without a pan the count is one of batches, which means nothing to a customer.
  const times = count === 1 || (!pan && servings) ? '' : `${format.number(count)} × `;
  const shape = pan ? `${format.size(size ?? byPan(pan), lookUp(recipes, recipeId))}: ` : '';
  const flavours = parts.map((part) => lookUp(recipes, part.recipeId).name).join(', ');
  return `• ${times}${shape}${flavours}`;
}

/** What the customer is sent. It is built from these few fields, so no cost or note can reach it. */
export function quoteText(
  customer: string,
  { order: { dueAt, salePrice }, tiers, tierServings, servings }: Quote,
  recipes: Catalog['recipes'],
  format: Format,
) {
  // The tiers' own servings would not add up to a number that she typed.
  const servingsOf = (tier: CostedTier) =>
    tier.servings && servings === tierServings ? ` (${format.servings(tier.servings)})` : '';
  return [
    [customer ? t('quote.for', { customer }) : t('status.quote'), format.fullDate(dueAt)],
    tiers.map((tier) => tierLine(tier, recipes, format) + servingsOf(tier)),
    [
      servings && t('quote.serves', { servings }),
      t('quote.price', { price: format.money(salePrice) }),
    ],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
