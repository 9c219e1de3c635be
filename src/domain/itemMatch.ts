import { weighedAs } from './cupWeights';
import type { Named } from './lineName';
import { keyOfWords, nameKey } from './names';
import { PREPARED, SIZE } from './recipeWords';
import { singularWordsOf } from './words';

const MOST_NEAR = 3;

const HARMLESS = new RegExp(
  [
    `\\b${PREPARED}(?: and\\b)?`,
    `\\b${SIZE}`,
    // Soft butter is butter, but soft cheese, hot chocolate and fresh yeast are other products.
    '\\bsoft(?=.* (?:butter|margarine|sugar)$)',
    '\\b(?:hot|iced?)(?=.* (?:water|milk)$)',
    '\\bfresh(?=.*(?:berries|juice|zest|eggs?|milk|lemons?|limes?|oranges?)$)',
    '\\btoasted(?=.*(?:nuts|pecans|almonds)$)',
  ].join('|'),
  'gi',
);
const JOINING = ['and', '&', 'or', 'of', 'the', 'for', 'in', 'with', 'a'];

const coreOf = (name: string) => singularWordsOf(name.replace(HARMLESS, ''));

function profileOf(name: string) {
  const words = singularWordsOf(name);
  const core = coreOf(name);
  return {
    key: nameKey(name),
    coreKey: keyOfWords(core),
    core: core.filter((word) => !JOINING.includes(word)),
    harmless: words.filter((word) => !core.includes(word)),
    weighed: weighedAs(core),
  };
}

type Profile = ReturnType<typeof profileOf>;

const within = (some: string[], all: string[]) => some.every((word) => all.includes(word));

/** Eggs are large eggs, but medium eggs are not. */
const isSame = (a: Profile, b: Profile) =>
  a.coreKey !== '' &&
  a.coreKey === b.coreKey &&
  (within(a.harmless, b.harmless) || within(b.harmless, a.harmless));

const isShortFor = (short: string, word: string) => short.length > 3 && word.startsWith(short);

/** 0 for nothing in common. The last word counts most, as it says what the thing is. */
function nearness(line: Profile, item: Profile): number {
  let shared = 0;
  for (const word of line.core) {
    if (item.core.includes(word)) shared += 1;
    else if (item.core.some((own) => isShortFor(own, word) || isShortFor(word, own))) shared += 0.5;
  }
  // The table of weights knows that cornflour is cornstarch.
  const isAlias = isSame(line, item) || (line.weighed && line.weighed === item.weighed);
  const endsAlike =
    shared > 0 && line.core[line.core.length - 1] === item.core[item.core.length - 1];
  const share = shared && (2 * shared) / (line.core.length + item.core.length);
  return share + (isAlias ? 1 : 0) + (endsAlike ? 0.25 : 0);
}

/** Finds the item that a line surely names, or else those that it may mean, best first. */
export function itemMatcher<Item extends { name: string }>(items: Item[]) {
  const known = items.map((item) => ({ item, ...profileOf(item.name) }));

  return ({ name, written, notes }: Named): { match: Item | null; near: Item[] } => {
    const line = profileOf(name);
    const writtenKey = nameKey(written);
    const [same, twin] =
      [
        known.filter(({ key }) => key === writtenKey),
        known.filter(({ key }) => key === line.key),
        known.filter((item) => isSame(line, item)),
      ].find((found) => found.length > 0) ?? [];

    // "Flour (rye)" is not surely Flour where she also has Rye flour.
    const noted = same ? notes.map((note) => keyOfWords(coreOf(`${note} ${name}`))) : [];
    const rival = known.find(({ coreKey }) => coreKey !== line.coreKey && noted.includes(coreKey));
    if (same && !twin && !rival) return { match: same.item, near: [] };

    const near = known
      .map((entry) => ({
        item: entry.item,
        score: entry === rival ? Infinity : nearness(line, entry),
      }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
    return { match: null, near: near.slice(0, MOST_NEAR).map(({ item }) => item) };
  };
}
