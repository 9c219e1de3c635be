import { searchByName, searchKey, searchWords } from '@/domain/search';

const NAMES = [
  'Egg',
  'Self raising flour',
  "Baker's yeast",
  'Masło',
  'Süßrahmbutter',
  'Crème fraîche',
  'Raspberry jam',
  'Glacé cherries',
  'Gold leaf',
  'Pecan halves',
  'Cake box',
  'Chocolate 70%',
  'Board 10"',
  'Semi-sweet chips',
  'Мука',
  '抹茶',
];
const rows = NAMES.map((name) => ({ name }));
const found = (search) => searchByName(rows, search).map((row) => row.name);

describe.each([
  ['eggs', 'Egg'],
  ['self-raising', 'Self raising flour'],
  ['FLOUR self', 'Self raising flour'],
  ['baker’s', "Baker's yeast"],
  ['bakers yeast', "Baker's yeast"],
  ['maslo', 'Masło'],
  ['suss', 'Süßrahmbutter'],
  ['creme fraiche', 'Crème fraîche'],
  ['raspberries', 'Raspberry jam'],
  ['cherry', 'Glacé cherries'],
  ['leaves', 'Gold leaf'],
  ['half', 'Pecan halves'],
  ['boxes', 'Cake box'],
  ['%', 'Chocolate 70%'],
  ['10”', 'Board 10"'],
  ['semi sweet', 'Semi-sweet chips'],
  ['мука', 'Мука'],
  ['茶', '抹茶'],
])('the search "%s"', (search, name) => {
  test(`finds ${name} alone`, () => expect(found(search)).toEqual([name]));

  test('finds it at every letter', () => {
    for (let length = 0; length < search.length; length++) {
      expect(found(search.slice(0, length))).toContain(name);
    }
  });

  test('is held by the stored key', () =>
    expect(searchWords(search).filter((word) => !searchKey(name).includes(word))).toEqual([]));
});

test('a blank search keeps every row', () => expect(found('  ')).toEqual(NAMES));

test('the letter s does not find every name by its plural', () =>
  expect(found('s')).not.toContain('Egg'));

test('Mary is not Mark', () => expect(searchByName([{ name: 'Mark' }], 'mary')).toEqual([]));
