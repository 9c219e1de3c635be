import { findTwin } from '@/domain/names';

test.each([
  ['Butter', ' butter '],
  ['Eggs', 'Egg'],
  ['Self-raising flour', 'Self raising flour'],
  ['Baker’s yeast', 'Bakers yeast'],
  ['Crème fraîche', 'CREME FRAICHE'],
  ['Buttercream', 'Butter cream'],
  ['Cherries', 'Cherry'],
  ['Cookies & cream', 'Cookie and cream'],
  ['Cake boxes', 'Cake box'],
  ['Quiches', 'Quiche'],
  ['Banana loaves', 'Banana loaf'],
  ['Board 20cm', 'Board 20 cm'],
])('"%s" is the twin of "%s"', (name, typed) => {
  expect(findTwin([{ name: 'Salt' }, { name }], typed)).toEqual({ name });
});

test.each([
  ['Sugar', 'Brown sugar'],
  ['Board 8', 'Board 10'],
  ['Ribbon 1.5', 'Ribbon 15'],
  ['Milk chocolate', 'Chocolate milk'],
  ['Large eggs', 'Eggs'],
  ['Мука', 'Сахар'],
  ['🍓', '🍒'],
  ['?', '!'],
])('"%s" is not the twin of "%s"', (name, typed) => {
  expect(findTwin([{ name }], typed)).toBe(undefined);
});
