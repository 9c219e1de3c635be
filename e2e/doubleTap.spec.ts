import { flourAndSponge, tierOrder, tierPantry } from '../__tests__/support/drafts';
import { expect, test } from './app';

test.use({ hasTouch: true, isMobile: true, viewport: { width: 360, height: 640 } });

const GAP_MS = 100;

/** Taps one spot twice, whatever has come to lie there. */
async function doubleTap({ page }, control) {
  await control.scrollIntoViewIfNeeded();
  await page.waitForTimeout(500);
  const { x, y, width, height } = await control.boundingBox();
  const spot = { x: x + width / 2, y: y + height / 2 };
  const devTools = await page.context().newCDPSession(page);
  // Each touch carries its time, as a phone's does, so a busy machine cannot part the two.
  const start = Date.now();
  for (const after of [0, GAP_MS]) {
    const timestamp = (start + after) / 1000;
    for (const [type, touchPoints] of Object.entries({ touchStart: [spot], touchEnd: [] })) {
      await devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }
    await page.waitForTimeout(GAP_MS);
  }
  await page.waitForTimeout(500);
}

test('a double tap on + saves nothing, and one on Save opens nothing', async ({ app, page }) => {
  await page.goto('/orders');
  await doubleTap(app, app.button('Add order'));
  await expect(app.text('New order')).toBeVisible();
  await doubleTap(app, app.button('Save'));
  await expect(app.id(/^order-row-/)).toHaveCount(1);
  await expect(app.text('New order')).toHaveCount(0);
});

test('a double tap removes one line, and leaves a question open', async ({ app, page }) => {
  const id = await app.seed(async (bakery) =>
    bakery.createOrder(tierOrder(await tierPantry(bakery))),
  );
  await page.goto(`/order/${id}`);
  await doubleTap(app, app.button('Remove Board'));
  await expect(app.button('Remove Board')).toHaveCount(0);
  await expect(app.button('Remove Box')).toBeVisible();
  await doubleTap(app, app.button('Delete'));
  await expect(app.text('Delete this order')).toBeVisible();
});

test('closing the calculator twice in a row leaves the order open', async ({ app }) => {
  await app.seed(flourAndSponge);
  await app.tab('Orders');
  await app.tap('Add order');
  await app.tap('Add cake');
  await app.text('Sponge').click();
  await app.tap('Scale Sponge');
  await expect(app.id('scale-factor')).toBeVisible();
  await app.button('Cancel').evaluate((button) => [1, 2].forEach(() => button.click()));
  await expect(app.id('order-total-cost')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});
