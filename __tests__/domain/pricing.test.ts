import { earningsOf, suggestPrice } from '@/domain/pricing';
import { roundMoney, shownDifference } from '@/domain/rounding';

test.each([
  [70, 30, 1, 100],
  [70.01, 30, 1, 101],
  [21, 30, 5, 30],
  [0.1 + 0.2, 0, 0.1, 0.3],
])('a cost of %d at a %d%% margin in steps of %d is priced %d', (cost, margin, step, price) => {
  expect(suggestPrice(cost, margin, step)).toBe(price);
});

test.each([
  [1.25 * 12.5, 40, 15.63, 24.37],
  [45.515, 65, 45.52, 19.48],
  [43, 0, 43, -43],
  [10.004, 10, 10, 0],
])(
  'a cost of %d at a price of %d shows as %d and %d, which add up',
  (cost, salePrice, ...shown) => {
    expect([roundMoney(cost), earningsOf(cost, { status: 'planned', salePrice }).margin]).toEqual(
      shown,
    );
  },
);

test('a cost that moves from 45.515 to 46.10 is up 0.58', () => {
  expect(shownDifference(46.1, 45.515)).toBe(0.58);
});
