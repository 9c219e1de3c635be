import '@/i18n';
import { adjustmentForm, packForm } from '@/schemas/forms/item';
import { panForm } from '@/schemas/forms/pan';

const typing = { mark: '.', currency: '$' };
const messageOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  [{ packPrice: '-2' }, /below zero/],
  [{ packPrice: '-$2' }, /below zero/],
  [{ packPrice: '1000000001' }, /too large/],
  [{ packPrice: '9'.repeat(400) }, /too large/],
  [{ packPrice: '' }, /needs filling in/],
  [{ packQty: '0' }, /above zero/],
  [{ packQty: '2000000', packUnit: 'kg' }, /too large/],
  [{ packQty: '$5' }, /not a number/],
])('a pack with %j is refused', (fields, message) => {
  expect(
    messageOf(packForm(typing), { packQty: '1', packUnit: 'g', packPrice: '1', ...fields }),
  ).toMatch(message);
});

test('a pan needs the sides of its shape and ignores the rest', () => {
  const pan = { panShape: 'rect', panA: '20', panB: '', heightCm: '' };
  expect(messageOf(panForm(typing), pan)).toMatch(/needs this measurement/);
  expect(panForm(typing).parse({ ...pan, panShape: 'none', panA: 'abc' }).panA).toBeNull();
});

test.each([
  ['add', '5', 5],
  ['remove', '5', -5],
  ['add', '-5', -5],
  ['remove', '-5', -5],
])('%s %s is a change of %d', (direction, qty, delta) => {
  expect(adjustmentForm(typing).parse({ direction, qty, unit: 'g', reason: 'waste' }).delta).toBe(
    delta,
  );
});
