import {
  MAX_LINE_LENGTH,
  MAX_PASTED_LINES,
  measureFor,
  pasteProblem,
  readPastedList,
} from '@/domain/pastedList';

const itemsNamed = (names) => names.map((name, id) => ({ id: `${id}`, name, baseUnit: 'g' }));

function matched(line, ...names) {
  const [{ match, near }] = readPastedList(line, itemsNamed(names), 'metric');
  return { match: match && match.name, near: near.map((item) => item.name) };
}

describe('the limits', () => {
  test('200 lines pass, with blank ones between them, and 201 do not', () => {
    expect(pasteProblem('1 egg\r\n\r\n'.repeat(MAX_PASTED_LINES))).toBe(null);
    expect(pasteProblem('1 egg\n'.repeat(201))).toEqual({ kind: 'tooManyLines' });
  });

  test('a line over 500 characters is named by its number', () => {
    expect(pasteProblem('a'.repeat(MAX_LINE_LENGTH))).toBe(null);
    expect(pasteProblem(`1 egg\n\n${'a'.repeat(501)}`)).toEqual({ kind: 'lineTooLong', line: 3 });
  });
});

test.each([
  ['1 tbsp + 2 tsp vanilla', 'au', 1.5, 'tbsp'],
  ['1 tbsp + 2 tsp vanilla', 'us', 1.66667, 'tbsp'],
  ['1 tbsp vanilla, plus 2 tsp', 'au', 1.5, 'tbsp'],
  ['Milk: 1 cup plus 2 tbsp', 'au', 1.16, 'cup'],
  ['1 cup plus 2 tbsp milk', 'metric', 1.12, 'cup'],
  ['1 pint 4 fl oz milk', 'uk', 24, 'floz'],
  ['1 pint 4 fl oz milk', 'us', 20, 'floz'],
])('"%s" adds up in %s measures to %s %s', (line, system, amount, unit) =>
  expect(readPastedList(line, [], system)[0].measures).toEqual([{ amount, unit }]),
);

test('a list gives a row for each ingredient, understood or not', () => {
  const items = itemsNamed(['Butter', 'Sugar']);
  const [butter, sugar] = items;
  const text = 'For the icing:\r\n\r\n 90 g brown sugar \ra knob of butter\nSprinkles, to decorate';
  expect(readPastedList(text, items, 'metric')).toEqual([
    {
      text: '90 g brown sugar',
      name: 'brown sugar',
      measures: [{ amount: 90, unit: 'g' }],
      match: null,
      near: [sugar],
    },
    { text: 'a knob of butter', name: 'butter', measures: [], match: butter, near: [] },
    { text: 'Sprinkles, to decorate', name: 'Sprinkles', measures: [], match: null, near: [] },
  ]);
});

describe('headings', () => {
  const rowsOf = (line) =>
    readPastedList(line, itemsNamed(['Eggs']), 'metric').map((row) => row.text);

  test.each([
    'INGREDIENTS',
    '## Dry ingredients',
    '**Lemon syrup:**',
    'For the crumble',
    'For a 20 cm tin:',
    'Topping',
    'To decorate',
    'Serves 10-12',
    'Ingredient\tAmount\tUnit',
    '-----',
  ])('"%s" is skipped', (line) => expect(rowsOf(line)).toEqual([]));

  test.each([
    'Salt',
    'BUTTERCREAM',
    'Eggs:',
    'Pinch of salt:',
    '2 lemons:',
    'For dusting: cocoa',
    'For the tin, butter',
    'For the glaze: 80 g icing sugar',
    'For the top 2 figs',
  ])('"%s" is kept', (line) => expect(rowsOf(line)).toEqual([line]));
});

describe('matching', () => {
  test.each([
    ['3 medium eggs, beaten', 'Eggs'],
    ['1 egg', 'Eggs (large)'],
    ['175 g/6 oz soft butter', 'Butter'],
    ['200 g SELF-RAISING FLOUR', 'Self raising flour'],
    ['2 tbsp creme fraiche', 'Crème fraîche'],
    ['1 cup confectioners’ sugar', "Confectioner's sugar"],
    ['100 ml hot water', 'Water'],
    ['Juice of 2 lemons', 'Lemon'],
    ['3 heaped tbsp cocoa', 'Cocoa'],
    ['1 can of peaches', 'Peaches'],
    ['1,250 g flour', 'Flour'],
  ])('"%s" is surely %s', (line, name) =>
    expect(matched(line, 'Salt', name)).toEqual({ match: name, near: [] }),
  );

  test.each([
    ['90 g brown sugar', 'Sugar'],
    ['90 g sugar, brown', 'Sugar'],
    ['90 g sugar', 'Icing sugar'],
    ['90 g peanut butter', 'Butter'],
    ['2 egg yolks', 'Eggs'],
    ['2 medium eggs', 'Large eggs'],
    ['90 g soft cheese', 'Cheese'],
    ['20 g fresh yeast', 'Yeast'],
    ['90 g ground almonds', 'Almonds'],
    ['90 g chocolate milk', 'Milk chocolate'],
    ['2 tbsp cornflour', 'Cornstarch'],
    ['90 g dark choc', 'Chocolate'],
  ])('"%s" is only near %s', (line, name) =>
    expect(matched(line, 'Salt', name)).toEqual({ match: null, near: [name] }),
  );

  test('the name as written comes before a plainer one', () => {
    expect(matched('2 large eggs', 'Eggs', 'Large eggs').match).toBe('Large eggs');
    expect(matched('50 g chopped nuts', 'Nuts', 'Chopped nuts').match).toBe('Chopped nuts');
  });

  test.each([
    ['90 g butter', 'Butter', 'butter'],
    ['2 eggs', 'Large eggs', 'Small eggs'],
    ['90 g flour (rye)', 'Rye flour', 'Flour'],
  ])('"%s" leaves the choice of %s or %s to her', (line, ...names) =>
    expect(matched(line, ...names)).toEqual({ match: null, near: names }),
  );

  test('at most three are offered, best first', () => {
    const names = ['Sugar paste', 'Caster sugar', 'Brown rice', 'Sugar', 'Brown sugar'];
    expect(matched('90 g dark brown sugar', ...names).near).toEqual([
      'Brown sugar',
      'Sugar',
      'Caster sugar',
    ]);
  });
});

test.each([
  [['cup', 'oz'], 'g', 'oz'],
  [['g', 'cup'], 'ml', 'cup'],
  [['ml', 'tbsp'], 'g', 'tbsp'],
  [['g', 'cup'], 'pcs', 'g'],
  [[], 'g', undefined],
])('of %j, an item in %s takes %s', (units, baseUnit, taken) => {
  const measures = units.map((unit) => ({ amount: 1, unit }));
  expect(measureFor(measures, baseUnit)?.unit).toBe(taken);
});
