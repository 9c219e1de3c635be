import '@/i18n';
import fc from 'fast-check';
import { recipeCost } from '@/domain/costing';
import { baseUnitOf, MEASURE_SYSTEMS, UNITS } from '@/domain/units';
import { itemForm, itemFormFields, itemValues } from '@/schemas/forms/item';
import { quantityField } from '@/schemas/forms/measure';
import { panForm, panValues } from '@/schemas/forms/pan';
import { recipeForm, recipeValues } from '@/schemas/forms/recipe';
import { adjustmentForm } from '@/schemas/forms/stock';
import { currency } from '@/schemas/rules';
import { dump, exportText, importText, newBakery } from '../support/bakery';
import { anItem, aRecipe } from '../support/drafts';
import { catalogOf } from '../support/quotes';

const style = { mark: '.', currency: '$', system: 'us' };
const typed = (text, unit = 'g', system = 'us') => ({ text, unit, system });
const messageOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  ['packPrice', '-2', /below zero/],
  ['packPrice', '-$2', /below zero/],
  ['packPrice', '1000000001', /too large/],
  ['packPrice', '9'.repeat(400), /too large/],
  ['packPrice', '', /needs filling in/],
  ['pack', typed('0'), /above zero/],
  ['pack', typed('1/0'), /not a number/],
  ['pack', typed('2000000', 'kg'), /too large/],
  ['pack', typed('$5'), /not a number/],
  ['pack', typed('1 gallon'), /needs the base unit ml/],
  ['pack', typed('10"'), /cannot be in “in”/],
  ['pack', typed('6 oz 175 g'), /not a number/],
])('a bad %s is refused (%#)', (field, input, message) => {
  expect(messageOf(itemFormFields(style, 'g')[field], input)).toMatch(message);
});

test.each([
  ['8g', 8, 'g'],
  ['5 lb', 5, 'lb'],
  ['1 dozen', 1, 'dozen'],
  ['2 1/4 cups', 2.25, 'cup'],
  ['3 lb 4 oz', 52, 'oz'],
  ['1½', 1.5, 'kg'],
])('“%s” in a field set to kg is %d %s', (text, amount, unit) => {
  expect(quantityField(style).parse(typed(text, 'kg'))).toMatchObject({ amount, unit });
});

describe('a pan', () => {
  const pan = panValues(aRecipe([]), style);

  test('needs the sides of its shape and ignores the rest', () => {
    expect(messageOf(panForm(style), { ...pan, panShape: 'rect' })).toMatch(
      /needs this measurement/,
    );
    expect(panForm(style).parse({ ...pan, panShape: 'none', panA: 'abc' }).panA).toBeNull();
  });

  test.each(['10"', '10 in'])('typed as %s is in inches, and its height stays in cm', (panA) => {
    expect(panForm(style).parse({ ...pan, panA })).toMatchObject({
      panA: 25.4,
      panUnit: 'in',
      heightCm: 7.5,
    });
  });

  test('is not measured in pounds', () => {
    expect(messageOf(panForm(style), { ...pan, panA: '2 lb' })).toMatch(/cm or inches/);
  });

  test('needs a height on a covering', () => {
    const values = recipeValues(aRecipe([], { heightCm: null, isCovering: true }), style);
    expect(messageOf(recipeForm(style, new Map()), values)).toMatch(/needs the height/);
  });
});

test.each([
  ['waste', 'add', '5', -5],
  ['waste', 'add', '-5', -5],
  ['purchase', 'remove', '5', 5],
  ['purchase', 'add', '-5', undefined],
  ['correction', 'add', '5', 5],
  ['correction', 'add', '-5', -5],
  ['correction', 'remove', '5', -5],
  ['correction', 'remove', '-5', -5],
])('%s with the switch on %s and %s typed is a change of %s', (reason, direction, text, delta) => {
  expect(
    adjustmentForm(style, 'g').safeParse({ reason, direction, qty: typed(text) }).data?.delta,
  ).toBe(delta);
});

test.each([
  ['1', false],
  ['1$', false],
  ['.', false],
  ['zł', true],
  ['Rs.', true],
])('“%s” as a currency: %s', (text, isGood) => {
  expect(currency.safeParse(text).success).toBe(isGood);
});

test('any quantity in any unit survives saving, reopening, a backup and another setting', async () => {
  const text = fc.oneof(
    fc.constantFrom('0.004', '1.005', '35.274', '⅓', '2¾', '5/16'),
    fc.integer({ min: 1, max: 9_999_999 }).map((thousandths) => String(thousandths / 1000)),
  );
  const [unit, system] = [fc.constantFrom(...UNITS), fc.constantFrom(...MEASURE_SYSTEMS)];
  const styles = Object.fromEntries(
    MEASURE_SYSTEMS.map((name) => [name, { ...style, system: name }]),
  );

  /** Opens the item and the recipe in their forms, and saves both. */
  async function resave(bakery, inStyle, field) {
    const [[item], [recipe]] = [await bakery.listItems(), await bakery.listRecipes()];
    const ofItem = itemValues(item, item.stock, inStyle);
    const ofRecipe = recipeValues(recipe, inStyle);
    if (field) ofRecipe.lines = [{ itemId: item.id, qty: field, cupGrams: '125' }];
    if (field && baseUnitOf(field.unit) === item.baseUnit) ofItem.pack = ofItem.low = field;

    await bakery.updateItem(
      item.id,
      itemForm(itemFormFields(inStyle, item.baseUnit, item), item).parse(ofItem),
    );
    const { draft, ...answers } = recipeForm(inStyle, (await catalogOf(bakery)).items).parse(
      ofRecipe,
    );
    await bakery.updateRecipe(recipe.id, draft, answers);

    const { items, recipes } = await catalogOf(bakery);
    const { lines } = recipes.get(recipe.id);
    return {
      shown: [ofRecipe.lines[0].qty, ofItem.pack, ofItem.low.text],
      lines,
      cost: recipeCost(lines, items),
      items: (await dump(bakery)).items,
    };
  }

  await fc.assert(
    fc.asyncProperty(
      text,
      unit,
      system,
      system,
      fc.boolean(),
      async (...[amount, inUnit, first, later, byWeight]) => {
        const bakery = await newBakery('memory');
        const isSpoon = ['cup', 'tbsp', 'tsp', 'pinch'].includes(inUnit);
        await bakery.createItem(
          anItem({ baseUnit: isSpoon && byWeight ? 'g' : baseUnitOf(inUnit) }),
        );
        await bakery.createRecipe(aRecipe([]));
        const saved = await resave(bakery, styles[first], typed(amount, inUnit, first));

        const other = await newBakery('sqlite');
        await importText(other, await exportText(bakery));
        await other.saveSettings({ ...(await other.getSettings()), measures: later });
        expect(await resave(other, styles[later])).toEqual(saved);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
