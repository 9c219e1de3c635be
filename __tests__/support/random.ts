/** A small seeded generator, so that a run can be repeated. */
export function seeded(seed) {
  let state = seed;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    int,
    chance: (odds) => next() < odds,
    pick: (list) => list[int(0, list.length - 1)],
    list: (min, max, make) => Array.from({ length: int(min, max) }, (_, index) => make(index)),
  };
}
