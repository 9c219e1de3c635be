import { aMaterial, anItem, aRecipe, line } from '../__tests__/support/drafts';
import { expect, test } from './app';

test('a week of five orders ends on the shelf that the kitchen really has', async ({
  app,
  page,
}) => {
  const turnTo = async (day) => {
    await page.clock.setSystemTime(new Date(`2027-03-${day}T09:00`));
    await page.goto('/orders');
  };
  await page.clock.install({ time: new Date('2027-03-15T09:00') });
  const ids = await app.seed(async (bakery) => {
    const [Flour, Butter, Box] = await bakery.createItems([
      anItem({ stock: 300 }),
      anItem({ name: 'Butter', packQty: 250, packPrice: 2.6, stock: 600 }),
      aMaterial({ stock: 2 }),
    ]);
    return {
      Flour,
      Butter,
      Box,
      sponge: await bakery.createRecipe(aRecipe([line(Flour, 500), line(Butter, 250)])),
    };
  });

  // What is really in the kitchen, kept apart from the app.
  const shelf = { Flour: 300, Butter: 600, Box: 2 };
  const move = (changes) => Object.entries(changes).forEach(([name, qty]) => (shelf[name] += qty));

  const tick = (name) => page.getByRole('checkbox', { name }).click();
  const row = (customer) => app.id(/^order-row-/).filter({ hasText: customer });
  async function find(customer) {
    await app.tab('Orders');
    await app.fill('Find a customer or cake', customer);
    await expect(app.id(/^order-row-/)).toHaveCount(1);
    return row(customer);
  }
  async function mark(customer, status, answer) {
    await (await find(customer)).click();
    await app.tap(/^Status/);
    await app.choose(status);
    await app.tap('Save');
    if (answer) await app.tap(answer);
    await expect(row(customer)).toContainText(status);
  }

  // Monday: five orders come in, and she shops for those up to Thursday.
  await app.tab('Orders');
  for (const [customer, day, factor] of [
    ['Ann', 17, '1'],
    ['Bea', 18, '2'],
    ['Cleo', 19, '1'],
    ['Dina', 20, '1.5'],
    ['Eve', 23, '1'],
  ]) {
    await app.tap('Add order');
    await app.fill('Customer', customer);
    await app.fill('Due date', `2027-03-${day}`);
    await app.tap('Add cake');
    await app.inDialog('Sponge');
    await app.fill('Factor for Sponge', factor);
    await app.tap('Add material');
    await app.inDialog('Box');
    await expect(app.field('Quantity of Box')).toBeVisible();
    await app.tap('Generate tasks');
    await app.tap('Save and add tasks');
    await expect(row(customer)).toBeVisible();
  }
  await app.tab('Tasks');
  await app.tap(/^Shopping/);
  await expect(app.id('shopping-total')).toHaveText('$28.00');
  await app.choose('Up to Thu, Mar 18');
  await expect(app.id('shopping-total')).toHaveText('$6.60');
  await tick('Bought Flour');
  await tick('Bought Butter');
  await expect(app.id('shopping-total')).toHaveText('$0.00');
  move({ Flour: 2000, Butter: 250 });

  // Tuesday: she bakes for Ann and Bea.
  await turnTo(16);
  await app.tab('Tasks');
  for (const customer of ['Ann', 'Bea']) {
    await tick(`Bake for ${customer}`);
    await expect(app.text(`${customer} is now In progress`)).toBeVisible();
  }
  move({ Flour: -1500, Butter: -750, Box: -2 });

  // Thursday: the sponge gains flour, butter has gone up, and both cakes are delivered.
  await turnTo(18);
  await page.goto(`/recipe/${ids.sponge}`);
  await app.fill('Quantity of Flour', '600');
  await app.tap('Save');
  await expect(app.text('3 orders changed')).toBeVisible();
  await page.goto('/shopping');
  await app.id(`shopping-row-${ids.Butter}`).getByText('Change').click();
  await app.fill('Pack price', '3');
  await app.tap('Bought');
  await tick('Bought Flour');
  await tick('Bought Box');
  await expect(app.id('shopping-total')).toHaveText('$0.00');
  await app.tap('Close');
  move({ Flour: 2000, Butter: 1000, Box: 3 });
  await mark('Ann', 'Delivered');
  await mark('Bea', 'Delivered');

  // Friday: Cleo cancels a cake that is already baked.
  await turnTo(19);
  await mark('Cleo', 'Cancelled', 'Ingredients were used');
  move({ Flour: -600, Butter: -250 });

  // Sunday: Dina's cake went out unmarked, and a stocktake finds that flour was spilt.
  await turnTo(21);
  move({ Flour: -900 - 130, Butter: -375, Box: -1 });
  await page.goto(`/item/${ids.Flour}`);
  await app.fill('On the shelf', String(shelf.Flour));
  await app.tap('Save');
  await expect(app.id(`item-row-${ids.Flour}`)).toContainText(`${shelf.Flour - 600} g`);

  for (const [customer, cost] of Object.entries({
    Ann: '6.60',
    Bea: '10.20',
    Dina: '9.30',
    Eve: '7.20',
  })) {
    await expect(await find(customer)).toContainText(`Cost $${cost}`);
  }
  for (const [name, qty] of Object.entries(shelf).reverse()) {
    await page.goto(`/item/${ids[name]}`);
    await expect(app.field('On the shelf')).toHaveValue(String(qty));
  }
  await expect(app.id('item-movements')).toContainText(/^Correction.*?−130 g/);
});
