import { readFileSync } from 'node:fs';

export const FIXTURE = readFileSync('__tests__/fixtures/version-1.json', 'utf8');

export const recordsOf = (text) => ({ ...JSON.parse(text), exportedAt: null });

/** Imports the fixture, and returns it as this version exports it. */
export async function importFixture(app) {
  await app.importText(FIXTURE);
  return app.exportText();
}
