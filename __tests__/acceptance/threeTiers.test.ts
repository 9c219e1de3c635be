import { dump } from '../support/bakery';
import { tierPantry } from '../support/drafts';
import {
  byId,
  choose,
  fill,
  openApp,
  phoneBakery,
  pick,
  press,
  screen,
  shows,
  tap,
} from '../support/screens';

test('a three-tier order gives every figure', async () => {
  const bakery = await phoneBakery();
  const { butter, eggs } = await tierPantry(bakery);
  await openApp('/order/new');

  for (const cm of ['15', '20', '30']) {
    await pick('Add cake', 'Sponge');
    await tap('Scale Sponge');
    await fill('Diameter', cm);
    await tap('Use in order');
    await pick('Add cake', 'Buttercream');
    await tap(`Make Buttercream Round ${cm} cm`);
  }
  expect(screen.getAllByText('Round 30 cm, ×2.25')).toHaveLength(2);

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

  expect(byId(`stock-row-${butter}`)).toHaveTextContent(
    /Short 715\.625 g: buy 3 packs of 250 g, \$7\.80/,
  );
  expect(byId(`stock-row-${eggs}`)).toHaveTextContent(
    /Short 3\.25 pcs: buy 1 pack of 12 pcs, \$4\.20/,
  );
  const firstRows = screen.getAllByTestId(/^stock-row-/).slice(0, 2);
  expect(firstRows.map((row) => row.props.testID)).toEqual([
    `stock-row-${butter}`,
    `stock-row-${eggs}`,
  ]);

  await press(screen.getAllByLabelText('Ingredients of Sponge')[2]);
  shows('1125 g × $0.002');

  await tap('Save');
  const [order] = (await dump(bakery)).orders;
  expect(order.extraCost).toBeCloseTo(39.42, 2);
  expect(byId(`order-row-${order.id}`)).toHaveTextContent(
    /Cost \$183\.62Margin \$79\.38 \(30\.2%\)/,
  );
});
