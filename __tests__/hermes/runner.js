/* global TASK */

// As much of Jest as the rules' tests use, inside the VM. The `expect` is Jest's own.

import './newerBuiltIns';
import { expect } from 'expect';
import { STORAGES } from '../support/bakery';

// With no SQLite here, a test that asks for it gets memory, and one that tries each runs once.
Object.defineProperty(STORAGES, 'sqlite', { value: STORAGES.memory, enumerable: false });

const tests = [];
let scope = { names: [], before: [], after: [] };

function describe(name, declare) {
  const outer = scope;
  scope = { names: [...outer.names, name], before: [...outer.before], after: [...outer.after] };
  declare();
  scope = outer;
}

const test = (name, body) => tests.push({ scope, name, body });

for (const declare of [describe, test]) {
  declare.each = (rows) => (name, body) =>
    rows.forEach((row, index) =>
      declare(`${name} (row ${index + 1})`, () =>
        body(...(rows.every(Array.isArray) ? row : [row])),
      ),
    );
}

Object.assign(globalThis, {
  describe,
  test,
  expect,
  beforeEach: (step) => scope.before.push(step),
  afterEach: (step) => scope.after.unshift(step),
  setTimeZone(zone) {
    if (zone !== TASK.zone) throw Object.assign(new Error('One time zone to a test'), { zone });
  },
});

async function outcomeOf({ scope: { before, after }, body }) {
  try {
    for (const step of [...before, body, ...after]) await step();
    return {};
  } catch (error) {
    return error.zone && !TASK.only
      ? { wantsZone: error.zone }
      : { error: `${error.message}\n${error.stack}` };
  }
}

async function runAll() {
  const results = [];
  for (const place of TASK.only ?? [...tests.keys()]) {
    const name = [...tests[place].scope.names, tests[place].name].join(' › ');
    results.push({ place, name, ...(await outcomeOf(tests[place])) });
  }
  print(JSON.stringify(results));
}

export function run(files) {
  for (const [file, load] of Object.entries(files)) describe(file, load);
  void runAll();
}
