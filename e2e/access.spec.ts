import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';
import { visitEveryScreen } from './everyScreen';

test('axe finds no serious fault on any screen', async ({ app, page }) => {
  await visitEveryScreen(app, async (name) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(serious, name).toEqual([]);
  });
});

/** Runs in the page. Scales text as a phone does, then lists text that is cut off or overlaps. */
function layoutFaults(scale) {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const ownText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const texts = [...root.querySelectorAll('div, h1, input, textarea')].filter(
    (element) =>
      element.checkVisibility() &&
      (ownText(element) || element.matches('input, textarea')) &&
      !getComputedStyle(element).fontFamily.includes('ionicons'),
  );
  for (const element of texts)
    element.dataset.size ??= parseFloat(getComputedStyle(element).fontSize);
  for (const element of texts) {
    element.style.fontSize = `${element.dataset.size * Math.min(scale, element.dataset.maxScale ?? scale)}px`;
  }

  function scrollerOf(element) {
    let parent = element.parentElement;
    while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflow))
      parent = parent.parentElement;
    return parent;
  }
  // Word by word, because the space at the end of a line may hang outside its box.
  function inkOf(element) {
    if (element.matches('input, textarea')) return element.getBoundingClientRect();
    const words = [...element.childNodes].flatMap((node) =>
      [...node.textContent.matchAll(/\S+/g)].map(({ index, 0: word }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getBoundingClientRect();
      }),
    );
    const edge = (side, pick) => pick(...words.map((word) => word[side]));
    return {
      left: edge('left', Math.min),
      right: edge('right', Math.max),
      top: edge('top', Math.min),
      bottom: edge('bottom', Math.max),
    };
  }
  const boxes = texts.map((element) => ({
    element,
    box: inkOf(element),
    scroller: scrollerOf(element),
    name: element.ariaLabel ?? element.textContent,
  }));

  return boxes.flatMap(({ element, box, scroller, name }, index) => {
    const frame = element.parentElement.getBoundingClientRect();
    const scrollsSideways = scroller && getComputedStyle(scroller).overflowX === 'auto';
    if (box.left < frame.left - 1 || box.right > frame.right + 1) return `Spills: ${name}`;
    if (!scrollsSideways && (box.left < 0 || box.right > innerWidth)) return `Off screen: ${name}`;
    if (!scroller && (box.top < 0 || box.bottom > innerHeight)) return `Out of reach: ${name}`;
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 2;
    const other = boxes
      .slice(index + 1)
      .find((next) => next.scroller === scroller && overlap(box, next.box));
    return other ? `Overlaps: ${name} and ${other.name}` : [];
  });
}

for (const [width, height, scale] of [
  [360, 640, 1],
  [390, 844, 1],
  [360, 640, 2],
]) {
  test(`nothing is cut off at ${width} × ${height} with text at ${scale * 100}%`, async ({
    app,
    page,
  }, info) => {
    await page.setViewportSize({ width, height });
    await visitEveryScreen(app, async (name) => {
      await page.evaluate(layoutFaults, scale);
      await page.waitForTimeout(300);
      expect.soft(await page.evaluate(layoutFaults, scale), name).toEqual([]);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
    });
  });
}
