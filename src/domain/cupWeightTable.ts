export interface Weighed {
  /** What it is called in America, Britain and Australia. */
  names: string[];
  /** Words that name a kind of it that weighs the same. */
  kinds?: string;
  /** Grams in a level US measure. */
  grams: { cup?: number; tbsp?: number; tsp?: number };
}

// The figures are from the USDA National Nutrient Database for Standard Reference, but for caster
// sugar, which is from King Arthur Baking's ingredient weight chart.
export const WEIGHED: Weighed[] = [
  {
    names: ['flour'],
    kinds: 'all-purpose AP plain white bleached unbleached',
    grams: { cup: 125 },
  },
  { names: ['cake flour'], kinds: 'bleached unbleached', grams: { cup: 137 } },
  {
    names: ['self-rising flour', 'self-raising flour', 'SR flour'],
    kinds: 'white',
    grams: { cup: 125 },
  },
  {
    names: ['whole wheat flour', 'wholewheat flour', 'wholemeal flour'],
    kinds: 'plain',
    grams: { cup: 120 },
  },
  {
    names: ['almond flour', 'almond meal', 'ground almonds'],
    kinds: 'blanched',
    grams: { cup: 95 },
  },
  // Not "corn flour", which in America is milled from the whole grain.
  { names: ['cornstarch', 'corn starch', 'cornflour'], grams: { cup: 128 } },
  { names: ['sugar'], kinds: 'granulated white', grams: { cup: 200, tsp: 4.2 } },
  {
    names: ['caster sugar', 'castor sugar', 'superfine sugar'],
    kinds: 'white golden',
    grams: { cup: 190 },
  },
  { names: ['brown sugar'], kinds: 'light dark soft packed', grams: { cup: 220, tsp: 4.6 } },
  {
    names: ['powdered sugar', 'confectioners sugar', 'icing sugar', 'icing sugar mixture'],
    grams: { cup: 120, tbsp: 8, tsp: 2.5 },
  },
  { names: ['butter'], kinds: 'salted unsalted soft softened', grams: { cup: 227, tbsp: 14.2 } },
  { names: ['shortening'], kinds: 'vegetable', grams: { cup: 205, tbsp: 12.8 } },
  {
    names: ['oil'],
    kinds: 'vegetable canola rapeseed sunflower',
    grams: { cup: 218, tbsp: 14, tsp: 4.5 },
  },
  {
    names: ['milk', 'full-fat milk', 'full-cream milk'],
    kinds: 'whole skim semi-skimmed',
    grams: { cup: 244, tbsp: 15 },
  },
  { names: ['buttermilk'], grams: { cup: 245 } },
  {
    names: [
      'heavy cream',
      'whipping cream',
      'heavy whipping cream',
      'double cream',
      'thickened cream',
    ],
    grams: { cup: 238, tbsp: 15 },
  },
  { names: ['sour cream', 'soured cream'], grams: { cup: 230, tbsp: 12 } },
  { names: ['cream cheese'], kinds: 'full-fat', grams: { cup: 232, tbsp: 14.5 } },
  { names: ['yogurt', 'yoghurt'], kinds: 'plain natural', grams: { cup: 245 } },
  { names: ['condensed milk'], kinds: 'sweetened', grams: { cup: 306 } },
  { names: ['water'], kinds: 'cold warm hot boiling', grams: { cup: 237 } },
  {
    names: ['cocoa'],
    kinds: 'powder unsweetened natural Dutch-process',
    grams: { cup: 86, tbsp: 5.4 },
  },
  {
    names: ['chocolate chips', 'choc chips'],
    kinds: 'dark milk white semisweet semi-sweet bittersweet',
    grams: { cup: 168 },
  },
  { names: ['baking powder'], grams: { tsp: 4.6 } },
  {
    names: [
      'baking soda',
      'bicarbonate of soda',
      'bicarbonate soda',
      'sodium bicarbonate',
      'bicarb',
      'bicarb soda',
      'bi-carb soda',
    ],
    grams: { tsp: 4.6 },
  },
  { names: ['salt'], kinds: 'table fine', grams: { cup: 292, tbsp: 18, tsp: 6 } },
  { names: ['vanilla extract', 'vanilla essence'], grams: { cup: 208, tbsp: 13, tsp: 4.2 } },
  { names: ['cinnamon'], kinds: 'ground powder', grams: { tbsp: 7.8, tsp: 2.6 } },
  { names: ['honey'], kinds: 'clear runny', grams: { cup: 339, tbsp: 21 } },
  { names: ['molasses', 'treacle', 'black treacle'], grams: { cup: 337 } },
  { names: ['corn syrup'], kinds: 'light', grams: { cup: 341, tbsp: 22 } },
  {
    names: ['jam'],
    kinds: 'apricot blackcurrant cherry raspberry strawberry seedless',
    grams: { tbsp: 20 },
  },
  { names: ['walnuts'], kinds: 'chopped', grams: { cup: 117 } },
  { names: ['pecans', 'pecan nuts'], kinds: 'chopped', grams: { cup: 109 } },
  { names: ['sweetened coconut'], kinds: 'shredded', grams: { cup: 93 } },
  { names: ['carrots'], kinds: 'grated shredded', grams: { cup: 110 } },
  { names: ['bananas'], kinds: 'mashed ripe', grams: { cup: 225 } },
  { names: ['raisins'], kinds: 'seedless', grams: { cup: 145 } },
];
