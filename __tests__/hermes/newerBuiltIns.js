// What a phone's Hermes has and this older one lacks. Add nothing that a phone lacks too.

const add = (target, methods) =>
  Object.entries(methods).forEach(([name, value]) =>
    Object.defineProperty(target, name, { value, writable: true, configurable: true }),
  );

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

add(Array.prototype, { at });
add(String.prototype, { at });
add(Promise, {
  allSettled: (promises) =>
    Promise.all(
      [...promises].map((promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});

// Enough for a rule that sorts names to run. It ignores the options.
globalThis.Intl = {
  Collator: class {
    compare = (a, b) => a.localeCompare(b);
  },
};
