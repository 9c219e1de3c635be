import { anItem, anOrder, flourAndSponge } from '../__tests__/support/drafts';
import { expect, test } from './app';

test('from an empty app to a priced order in at most 13 actions, kept after a reload', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.text('Add your first ingredient')).toBeVisible();

  const actions = [
    () => app.tap('Add ingredient'),
    () => app.fill('Name', 'Flour'),
    () => app.fill('Pack size', '1000'),
    () => app.fill('Pack price', '2,00'),
    () => app.tap('Save'),
    () => app.tab('Recipes'),
    () => app.tap('Create a recipe'),
    () => app.fill('Name', 'Sponge'),
    () => app.tap('Add ingredient'),
    () => page.getByRole('dialog').getByText('Flour').click(),
    () =>
      expect(app.field('Quantity of Flour'))
        .toBeFocused()
        .then(() => page.keyboard.type('500')),
    () => app.tap('Price an order'),
    () => app.fill('Sale price', '25'),
  ];
  for (const action of actions) await action();
  expect(actions.length).toBeLessThanOrEqual(13);
  await expect(app.id('order-total-cost')).toHaveText('$1.00');
  await expect(app.id('order-margin')).toHaveText('$24.00');
  await expect(app.id('order-margin')).toBeInViewport();

  await app.button('Save').dblclick();
  await expect(app.text('Order saved')).toBeVisible();
  await page.goto('/inventory');
  await expect(app.id(/^item-row-/)).toHaveText(/Flour−500 g.*Negative/);

  await app.id(/^item-row-/).click();
  await app.tap('Adjust stock');
  await app.fill('Quantity', '1,5');
  await app.choose('kg');
  await app.tap('Apply');
  await expect(app.field('On the shelf')).toHaveValue('1500');
  await app.tap('Cancel');

  await app.tab('Orders');
  await app.id(/^order-row-/).click();
  await app.fill('Factor for Sponge', '2');
  await app.tap('Save');
  await expect(app.id(/^order-row-/)).toHaveText(/Cost \$2\.00 · Margin \$23\.00/);
  await app.id(/^order-row-/).click();
  await app.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.text('Deleted')).toBeVisible();
  await page.goto('/inventory');
  await expect(app.id(/^item-row-/)).toHaveText(/Flour1500 g/);
});

test('going back from a changed form asks first', async ({ app, page }) => {
  await page.goto('/');
  await app.tap('Add ingredient');
  await app.fill('Name', 'Flour');
  await page.evaluate(() => history.back());
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Flour');
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an order due on the 14th at 18:00 keeps its dot through three saves', async ({
    app,
    page,
  }) => {
    await page.goto('/order/new');
    await app.fill('Due date', '2031-03-14');
    await app.fill('Time', '18:00');
    await app.tap('Save');
    for (let save = 0; save < 3; save++) {
      await app.id(/^order-row-/).click();
      await app.tap('Save');
    }
    await expect(app.id(/^dot-/)).toHaveAttribute('data-testid', 'dot-2031-03-14');
    await expect(app.id(/^order-row-/)).toContainText('6:00 PM');
  });
});

test('a covered screen is out of the keyboard’s reach, and keeps its place', async ({ app }) => {
  const { page } = app;
  await app.seed(async (bakery) => {
    for (let n = 10; n < 40; n++) await bakery.createItem(anItem({ name: `Item ${n}` }));
  });
  await app.tab('Inventory');
  await app.text('Item 25').scrollIntoViewIfNeeded();
  await app.text('Item 25').click();
  await expect(app.field('Name')).toHaveValue('Item 25');
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[data-testid^="item-row-"]:focus, [role="tab"]:focus')).toHaveCount(
      0,
    );
  }
  await app.tap('Cancel');
  await expect(app.text('Item 25')).toBeInViewport();
  await expect(app.text('Item 10')).not.toBeInViewport();
});

// iOS drops a sheet that opens while another is closing.
test('two questions in a row share one sheet', async ({ app, page }) => {
  await page.goto(`/order/${await app.seed((bakery) => bakery.createOrder(anOrder([])))}`);
  await app.tap(/^Status/);
  await app.choose('Cancelled');
  await app.tap('Duplicate');
  const sheet = await page.getByRole('dialog').elementHandle();
  await app.tap('Save and duplicate');
  await expect(app.text('Cancel this order')).toBeVisible();
  expect(await sheet.evaluate((element) => element.isConnected)).toBe(true);
});

test('a calculator that Forward brings back does not revive its removed tier', async ({
  app,
  page,
}) => {
  await app.seed(flourAndSponge);
  await app.tab('Orders');
  await app.tap('Add order');
  await app.tap('Add cake');
  await app.inDialog('Sponge');
  await app.tap('Add tier');
  await app.tap(/^Scale Sponge \(2\)/);
  await expect(page).toHaveURL(/scale/);
  await page.goBack();
  await app.tap('Remove Sponge (2)');
  await page.goForward();
  await app.tap('Use in order');
  await app.tap('Save');
  await expect(app.id(/^order-row-/)).toContainText('Cost $1.00');
});
