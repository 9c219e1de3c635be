/** A pattern for any one of the words, whole. */
const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})\\b`;

/** What the baker does to an ingredient. Not "ground" or "flaked", which she buys as such. */
export const PREPARED = anyOf(`
  beaten whisked melted softened sifted sieved packed chilled cooled warmed warm lukewarm tepid
  boiling chopped diced cubed grated mashed peeled cored squeezed zested juiced separated drained
  halved quartered hulled thawed defrosted divided room[-\\s]temp(?:erature)?
  cold(?!.brew|.pressed) slightly(?!.salted)
  finely roughly coarsely thinly lightly firmly loosely tightly freshly very well
`);

/** Preparation where it follows the name, though before it, it may name a product. */
export const PREPARED_AFTER = anyOf(`
  sliced crushed toasted roasted whipped shredded pitted stoned crumbled broken cut split soaked
`);

export const SIZE = anyOf(`
  (?:small|medium|large)(?:[-\\s]sized?)? extra[-\\s]large big jumbo ripe overripe organic
  free[-\\s]range (?:good|best|high)[-\\s]quality
`);

/** Tells one product from another, even where it comes last: "sugar, brown". */
export const KIND = anyOf(`
  brown white dark light golden caster castor icing powdered confectioners granulated demerara
  muscovado plain strong wholemeal self[-\\s]ra?ising all[-\\s]purpose gluten[-\\s]free salted
  unsalted sweetened unsweetened semi-?sweet bittersweet ground flaked desiccated dried condensed
  evaporated double single heavy sour whole skimmed
`);

/** Says how much only together with a size. */
export const CONTAINER = anyOf(`
  bags? bars? blocks? bottles? box(?:es)? bricks? cans? cartons? containers? envelopes? jars?
  packs? packages? packets? pkgs? pkts? pots? pouch(?:es)? punnets? sachets? squares? tins? tubs?
  tubes?
`);

/** Measures of no fixed size, and those that the table of units lacks. */
export const VAGUE = anyOf(`
  batch(?:es)? bunch(?:es)? capfuls? cloves? cubes? dash(?:es)? dollops? drizzles? drops?
  glass(?:es)? handfuls? heads? knobs? leaf leaves mugs? parts? portions? quantity quantities
  recipes? rolls? scoops? servings? sheets? shots? sleeves? slices? splash(?:es)? sprigs? squeezes?
  stalks? strips? [a-z]*spoons? [a-z]*fuls? dsps? dstspn dl cl mg
`);

/** Makes a cup or spoon more or less than its size. */
export const NOT_LEVEL = anyOf('heaped heaping rounded scant generous');

/** Bought and used by the piece. */
export const COUNTED = anyOf(`
  eggs? yolks? whites? lemons? limes? oranges? grapefruits? clementines? apples? pears? bananas?
  peach(?:es)? mango(?:es)? pineapples? passionfruits? fruits? carrots? courgettes? zucchinis?
  potato(?:es)? pods? beans? sticks? anise crusts? shells? cases? liners? cakes? boards? drums?
  dowels? candles? toppers?
`);

/** Case-blind, with backslashes as in a literal. */
export const pattern = (source: TemplateStringsArray, ...parts: string[]) =>
  new RegExp(String.raw(source, ...parts), 'i');
