import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { replacement } from '@/components/backup/replacement';
import { openSqliteStorage } from '@/services/storage/sqlite';
import { connectionTo, newDatabase, repositoryOn } from './bakery';
import { device } from './device';

export { screen };

/** The database that the app will open, for a test to fill beforehand and read afterwards. */
export async function phoneBakery() {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 10) });
  device.database = await newDatabase();
  return repositoryOn(await openSqliteStorage(connectionTo(device.database)), () => new Date());
}

/** Lets reads and writes finish. */
export async function settle(roundMs = 70) {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(roundMs));
}

export async function openApp(initialUrl = '/') {
  // A phone would start with nothing in memory.
  replacement.reported();
  const app = await renderRouter('./app', { initialUrl });
  await settle();
  return { restart: async (url) => (await app.unmount(), openApp(url)) };
}

export async function go(url) {
  await act(async () => router.navigate(url));
  await settle();
}

let timestamp = 0;

/** Every tap lands on the same spot, `gapMs` after the last. */
export async function press(element, gapMs = 1000) {
  timestamp += gapMs;
  await fireEvent.press(element, { nativeEvent: { timestamp, pageX: 100, pageY: 100 } });
  await settle();
}

/** The last match, because a dialog's buttons come after the screen's. */
export const control = (role, name) => screen.getAllByRole(role, { name }).at(-1);
export const tap = (name) => press(control('button', name));
export const choose = (name) => press(control('radio', name));
export const tab = (name) => press(control('tab', name));
export const tapText = (text) => press(screen.getAllByText(text).at(-1));

export const field = (label) => screen.getByLabelText(label);

export async function fill(label, text) {
  await fireEvent.changeText(field(label), text);
  await settle();
}

export async function fillAll(texts) {
  for (const [label, text] of Object.entries(texts)) await fill(label, text);
}

export const byId = (testID) => screen.getByTestId(testID);
export const shows = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);
export const hides = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

export async function pick(button, name) {
  await tap(button);
  await tapText(name);
}

export async function pickFileToImport() {
  await tap('Import data');
  await settle();
}

export async function setStatus(status) {
  await tap(/^Status/);
  await choose(status);
}
