import { compareNames } from '@/domain/names';

test('names sort by the value of their figures, whatever their case or accents', () => {
  const sorted = ['apples', 'Board 8', 'Board 10', 'board 12', 'Éclairs', 'Flour'];
  expect([...sorted].reverse().sort(compareNames)).toEqual(sorted);
});
