import { dump } from '../support/bakery';
import { tierPantry } from '../support/drafts';
import {
  byId,
  choose,
  fill,
  openApp,
  phoneBakery,
  pick,
  screen,
  shows,
  tap,
} from '../support/screens';

test('a three-tier order gives every figure', async () => {
  const bakery = await phoneBakery();
  const { butter, eggs } = await tierPantry(bakery);
  await openApp('/order/new');

  await pick('Add cake', 'Sponge');
  await pick('Add filling or icing', 'Buttercream');
  await choose('15 cm');
  await tap('Add tier');
  await tap('Add tier');
  await tap('Scale Sponge (3): Round 25 cm');
  await fill('Diameter', '30');
  await tap('Use in order');
  expect(byId('tier-stack')).toHaveTextContent(
    'Round 15 cm7Round 20 cm12Round 30 cm27Servings in all46',
  );

  await pick('Add material', 'Board');
  await fill('Quantity of Board', '3');
  await pick('Add material', 'Box');
  await fill('Labour hours', '6');
  await fill('Hourly rate', '18');
  await tap('Add extra cost');
  await fill('Extra cost 1 is for', 'Delivery');
  await fill('Extra cost 1', '25');
  await tap('Add extra cost');
  await fill('Extra cost 2 is for', 'Overhead');
  await choose('%');
  await fill('Extra cost 2', '10');
  await fill('Servings', '60');

  expect(byId('order-breakdown')).toHaveTextContent(
    /^Cakes\$29\.10Materials\$7\.10Labour\$108\.00Delivery\$25\.00Overhead \(10%\)\$14\.42Total cost\$183\.62/,
  );
  expect(byId('order-total-cost')).toHaveTextContent('$183.62');

  await tap('Use $263.00 for a 30% margin');
  expect(byId('order-margin')).toHaveTextContent('$79.38');
  expect(byId('order-margin-percent')).toHaveTextContent('30.2%');
  await tap('Markup, per hour and per serving');
  expect(byId('earnings-markup')).toHaveTextContent('43.2%');
  expect(byId('earnings-pricePerServing')).toHaveTextContent('$4.38');
  expect(byId('earnings-perHour')).toHaveTextContent('$31.23');

  shows('2 items short, $12.00 to buy');
  expect(byId(`stock-row-${butter}`)).toHaveTextContent(
    /Short 716 g: buy 3 packs of 250 g, \$7\.80/,
  );
  expect(byId(`stock-row-${eggs}`)).toHaveTextContent(
    /Short 3\.25 pcs: buy 1 pack of 12 pcs, \$4\.20/,
  );
  const firstRows = screen.getAllByTestId(/^stock-row-/);
  expect(firstRows.map((row) => row.props.testID)).toEqual([
    `stock-row-${butter}`,
    `stock-row-${eggs}`,
  ]);

  await tap('Ingredients of Sponge');
  shows('1125 g at $0.002 per g');

  await tap('Save');
  const [order] = (await dump(bakery)).orders;
  expect(order.extraCost).toBeCloseTo(39.42, 2);
  expect(byId(`order-row-${order.id}`)).toHaveTextContent(
    /\$263\.00.*Cost \$183\.62 · Margin \$79\.38 \(30\.2%\)/,
  );
});
