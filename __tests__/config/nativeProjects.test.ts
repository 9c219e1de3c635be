import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { packages } from '../../package-lock.json';

let manifest, ios;
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = execSync('npx expo config --type introspect --json', { env, stdio: 'pipe' });
  const projects = JSON.parse(config)._internal.modResults;
  ({ manifest } = projects.android.manifest);
  ({ ios } = projects);
});

function permissionsAskedBy(folder) {
  const path = `${folder}/android/src/main/AndroidManifest.xml`;
  const text = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...text.matchAll(/<uses-permission[^>]+android:name="(.+?)"/g)].map(([, name]) => name);
}

test('Android gets no permission, not even those that the libraries ask for', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions.filter((entry) => entry['tools:node'] !== 'remove')).toEqual([]);

  const asked = Object.keys(packages).flatMap(permissionsAskedBy);
  expect(asked).toContain('android.permission.INTERNET');
  expect(permissions.map((entry) => entry['android:name'])).toEqual(expect.arrayContaining(asked));
});

test('Android’s cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks for nothing, and shows the app’s files to neither iCloud Drive nor Files', () => {
  const opensUp = /UsageDescription|FileSharing|DocumentsInPlace|BackgroundModes/;
  expect(Object.keys(ios.infoPlist).filter((key) => opensUp.test(key))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});
