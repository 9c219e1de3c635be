// Bundles the rules' tests with Metro and runs them on a Hermes VM: `npm run test:hermes`.

const { execFileSync } = require('node:child_process');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { loadConfig, runBuild } = require('metro');

const TESTS = join(__dirname, '..');
const ENTRY = join(TESTS, '../.expo/hermes/entry.js');

const RULE_TESTS = /^(domain|schemas|services)\W.*\.test\.ts$/;
const NEEDS_NODE = /from 'node:|jest\.|newDatabase/;

/** Tests that fail on this VM and would not on a phone's, by the start of their name. */
const VM_LIMITS = {
  'domain/nameOrder.test.ts': 'It has no Intl to sort with',
};

const VM = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };

// The VM has no WebAssembly, and these parts of Jest's `expect` need Node.
const STAND_INS = {
  'sql.js/dist/sql-wasm-inline.js': { type: 'empty' },
  'jest-util': { type: 'sourceFile', filePath: join(__dirname, 'expectParts.js') },
  'jest-message-util': { type: 'sourceFile', filePath: join(__dirname, 'expectParts.js') },
};

async function bundle(files) {
  const load = (file) => `${JSON.stringify(file)}: () => require('../../__tests__/${file}')`;
  mkdirSync(join(ENTRY, '..'), { recursive: true });
  writeFileSync(ENTRY, `require('../../__tests__/hermes/runner').run({ ${files.map(load)} });`);

  const config = await loadConfig();
  config.reporter = { update() {} };
  // Metro leaves tests out unless told otherwise.
  config.resolver.blockList = [];
  config.resolver.resolveRequest = (context, name, platform) =>
    STAND_INS[name] ??
    context.resolveRequest(context, name.replace(/^@\//, join(TESTS, '../src/')), platform);
  const options = { entry: ENTRY, platform: 'android', minify: false };
  return (await runBuild(config, { ...options, unstable_transformProfile: 'default' })).code;
}

/** A VM keeps one time zone, so a test that asks for another is run again in a VM of its own. */
function runIn(zone, code, only = null) {
  const output = execFileSync(
    require.resolve(`hermes-engine-cli/${VM[process.platform]}`),
    ['-w', '-'],
    {
      input: `var TASK = ${JSON.stringify({ zone, only })};\n${code}`,
      env: { ...process.env, TZ: zone },
      maxBuffer: Infinity,
    },
  );
  const results = JSON.parse(output.toString().trim().split('\n').at(-1));
  const zones = new Set(results.flatMap(({ wantsZone }) => wantsZone ?? []));
  const wanting = (other) => results.filter((r) => r.wantsZone === other).map((r) => r.place);
  return [
    ...results.filter(({ wantsZone }) => !wantsZone),
    ...[...zones].flatMap((other) => runIn(other, code, wanting(other))),
  ];
}

async function main() {
  const files = readdirSync(TESTS, { recursive: true })
    .filter((file) => RULE_TESTS.test(file))
    .map((file) => file.replaceAll('\\', '/'));
  const left = files.filter((file) => NEEDS_NODE.test(readFileSync(join(TESTS, file), 'utf8')));
  const results = runIn('UTC', await bundle(files.filter((file) => !left.includes(file))));

  const failures = results.filter(({ error }) => error);
  for (const { name, error } of failures) {
    const [, limit] = Object.entries(VM_LIMITS).find(([start]) => name.startsWith(start)) ?? [];
    console.log(limit ? `VM LIMIT ${name}\n  ${limit}` : `FAIL ${name}\n${error}\n`);
    if (!limit) process.exitCode = 1;
  }
  console.log(`Left to Node: ${left.join(', ')}`);
  console.log(`${results.length - failures.length} of ${results.length} tests pass on Hermes`);
}

void main();
