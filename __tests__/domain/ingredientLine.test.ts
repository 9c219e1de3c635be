import fc from 'fast-check';
import { readIngredientLine } from '@/domain/ingredientLine';
import { UNITS } from '@/domain/units';

function read(text) {
  const line = readIngredientLine(text);
  return (
    line && [line.measures.map(({ amount, unit }) => `${amount} ${unit}`).join(', '), line.name]
  );
}

const reads = (rows) =>
  test.each(rows)('"%s" is %s of %s', (text, measures, name) =>
    expect(read(text)).toEqual([measures, name]),
  );

const isNotSureOf = (lines) =>
  test.each(lines)('"%s" is not sure', (text) => expect(read(text)).toBe(null));

test('a line gives its name and its measures', () => {
  expect(readIngredientLine('1⁄3 c. oil')).toEqual({
    name: 'oil',
    measures: [{ amount: 1 / 3, unit: 'cup' }],
  });
});

describe('a quantity, then a name', () => {
  reads([
    ['240g plain flour', '240 g', 'plain flour'],
    ['• 240 g of plain flour, sifted', '240 g', 'plain flour'],
    ['2 level tsps ginger', '2 tsp', 'ginger'],
    ['1 T cocoa', '1 tbsp', 'cocoa'],
    ['1 t salt', '1 tsp', 'salt'],
    ['1½ sticks butter', '1.5 stick', 'butter'],
    ['Pinch of nutmeg', '1 pinch', 'nutmeg'],
    ['▢ 1-3/4 Cups rye flour', '1.75 cup', 'rye flour'],
    ['3. **0,4 l** milk', '0.4 l', 'milk'],
    ['- [ ] .5 tsp mace', '0.5 tsp', 'mace'],
    ['1.250 kg fondant', '1.25 kg', 'fondant'],
    ['Half a cup of oats', '0.5 cup', 'oats'],
    ['One and a half cups milk', '1.5 cup', 'milk'],
    ['1 cup half and half', '1 cup', 'half and half'],
    ['a dozen eggs', '1 dozen', 'eggs'],
    ['300 g 00 flour', '300 g', '00 flour'],
    ['90g 72% chocolate', '90 g', '72% chocolate'],
    ['200 g mąki', '200 g', 'mąki'],
  ]);
  isNotSureOf([
    '',
    'For the icing:',
    'Sprinkles, to decorate',
    '240 g',
    '0 g flour',
    '1/0 cup flour',
    '1,250 g flour',
    '1.250 g flour',
    '1 250 g flour',
    '11/2 cups flour',
    '110/4oz flour',
    '2000000000 g flour',
    '170C fan',
    '24 cup cake cases',
    '1 pound cake, sliced',
    '2 sticks cinnamon',
  ]);
});

describe('a name, then a quantity', () => {
  reads([
    ['Plain flour: 240 g', '240 g', 'Plain flour'],
    ['Plain flour\t240\tg', '240 g', 'Plain flour'],
    ['Butter (softened) – 1½ cups', '1.5 cup', 'Butter'],
    ['Chocolate 54% (180g)', '180 g', 'Chocolate 54%'],
    ['Lemon juice 30 ml', '30 ml', 'Lemon juice'],
    ['Eggs x3', '3 pcs', 'Eggs'],
  ]);
  isNotSureOf([
    'Raisins\t100',
    'Board 10',
    'Flour\t1000\tg\t2.00\t240',
    'Heat the oven to 80 C',
    'Oil for the tin, plus 2 tbsp',
  ]);
});

describe('two measures of one quantity', () => {
  reads([
    ['2 and 1/4 cups (280g) cake flour', '2.25 cup, 280 g', 'cake flour'],
    ['175 g/6 oz soft butter', '175 g, 6 oz', 'soft butter'],
    ['45 ml/3 tbsp milk', '45 ml, 3 tbsp', 'milk'],
    ['¾ cup butter (1½ sticks; 170 g), cubed', '0.75 cup, 1.5 stick, 170 g', 'butter'],
    ['4 ripe bananas (about 450 g)', '4 pcs, 450 g', 'ripe bananas'],
    ['1 heaped cup (160 g) currants', '160 g', 'currants'],
    ['4 eggs (60 g)', '4 pcs', 'eggs'],
  ]);
  isNotSureOf(['17 g/6 oz butter', '1 tbsp 2 tsp sugar', '1 cup plus 1 tbsp (8 g) flour']);
});

describe('ranges and sums', () => {
  reads([
    ['2-3 tbsp cream', '3 tbsp', 'cream'],
    ['½ to ¾ cup water', '0.75 cup', 'water'],
    ['400g – 450g icing sugar', '450 g', 'icing sugar'],
    ['1 lb 2 oz marzipan', '18 oz', 'marzipan'],
    ['1 pound, 14 ounces marzipan', '30 oz', 'marzipan'],
    ['1 cup plus 2 tbsp flour', '1.125 cup', 'flour'],
    ['1 cup (200 g) + 4 tbsp (50 g) sugar', '1.25 cup, 250 g', 'sugar'],
    ['220 g butter, plus an extra 15 g for the tin', '235 g', 'butter'],
    ['220 g butter, plus extra for the tin', '220 g', 'butter'],
  ]);
  isNotSureOf([
    '200 g sugar, plus 2 tbsp for the top',
    '200 g sugar, 2 tbsp for the top',
    '1 cup minus 2 tbsp flour',
    '1 cup flour, less 2 tbsp',
    '3 eggs + 2 yolks',
    '3 eggs and 2 yolks',
    '3 eggs, plus an extra yolk',
    '1 cup flour minus one tablespoon',
    '60 g jam per layer',
    '200 g flour, 2 eggs',
    '200 g flour 2 eggs',
    '90 g butter, 90 g sugar',
    '1 tsp each ginger and mace',
    '250 g butter x 2',
  ]);
});

describe('packs', () => {
  reads([
    ['2 (8 oz) packs cream cheese', '16 oz', 'cream cheese'],
    ['2x397g tins condensed milk', '794 g', 'condensed milk'],
    ['Three 4-ounce bars white chocolate', '12 oz', 'white chocolate'],
    ['1-15 oz can pumpkin', '15 oz', 'pumpkin'],
    ['1 tub (250 g) mascarpone', '250 g', 'mascarpone'],
    ['3 tubs mascarpone (250 g each)', '750 g', 'mascarpone'],
    ['300ml pot of double cream', '300 ml', 'double cream'],
    ['1 sachet yeast (or 7 g)', '7 g', 'yeast'],
  ]);
  isNotSureOf([
    '1 can peaches',
    '2 tubs (250 g) mascarpone',
    '2 chocolate bars (100 g)',
    '2-4 oz bars chocolate',
    '2 1/4-ounce packets yeast',
    '2 (8 oz) cream cheese',
  ]);
});

describe('pieces', () => {
  reads([
    ['3 medium eggs, beaten', '3 pcs', 'medium eggs'],
    ['5 eggs, yolks only', '5 pcs', 'egg yolks'],
    ['Grated zest and juice of half a lime', '0.5 pcs', 'lime'],
    ['A large egg', '1 pcs', 'large egg'],
    ['3 sheets of gelatine', '3 pcs', 'gelatine'],
    ['2 x 25cm cake boards', '2 pcs', '25cm cake boards'],
  ]);
  isNotSureOf([
    '2 cloves garlic',
    'a knob of butter',
    '3 heaped tbsp cocoa',
    '3 tbsp cocoa (heaped)',
    '2 handfuls raisins',
    '4 drops peppermint oil',
    '2 dl oats',
    '2 cm ginger',
    '250 flour',
    '1 quantity lemon curd',
    '25 minutes',
  ]);
});

describe('the name', () => {
  reads([
    ['80 g finely chopped hazelnuts', '80 g', 'hazelnuts'],
    ['80 g butter melted and cooled', '80 g', 'butter'],
    ['80 g cold, salted butter, cut into 8 pieces', '80 g', 'salted butter'],
    ['80 g dry roasted peanuts', '80 g', 'dry roasted peanuts'],
    ['80 g caster (superfine) sugar', '80 g', 'caster sugar'],
    ['80 g sugar, light brown', '80 g', 'light brown sugar'],
    ['80 ml cold brew coffee', '80 ml', 'cold brew coffee'],
    ['80 g butter or 65 ml oil', '80 g', 'butter'],
    ['1 tsp cream of tartar*', '1 tsp', 'cream of tartar'],
  ]);
});

describe('whatever the line, it is not sure or has a name and real measures', () => {
  const piece = fc.constantFrom(
    ...'0123½⁄/.,-+x()%:;*"\t•é',
    ' ',
    '1 ',
    '2 ',
    '250',
    'g ',
    'oz ',
    'lb ',
    'cup ',
    'tbsp ',
    'fl ',
    'plus ',
    'and ',
    'or ',
    'of ',
    'each',
    'cans ',
    'heaped ',
    'large ',
    'sifted ',
    'white ',
    'eggs',
    'butter',
  );

  function check(text) {
    const line = readIngredientLine(text);
    const isReal = ({ amount, unit }) => amount > 0 && amount <= 1e9 && UNITS.includes(unit);
    expect(line === null || (line.name !== '' && line.measures.every(isReal))).toBe(true);
  }

  test('jumbles', () => {
    const jumble = fc.string({ unit: piece, maxLength: 10 });
    const text = fc.oneof(
      jumble,
      jumble.map((rest) => `2 cups ${rest}`),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(fc.property(text, check), { seed: 1, numRuns: 3000 });
  });

  test('long runs of the same words', () => {
    const start = fc.constantFrom('', '1 ', '1 g ', '1 g salt, ');
    fc.assert(
      fc.property(start, fc.string({ unit: piece, maxLength: 4 }), (first, run) =>
        check(`${first}${run.repeat(480).slice(0, 480)}!`),
      ),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each(['1g (', '1g + 1 cup (', '1g (1g) + ', '1g+'])('"%s" over and over', (run) =>
    check(run.repeat(500).slice(0, 500)),
  );
});
