import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { APP, EXPO_ENV, expoBin } from '../../scripts/lib/expo.mjs';
import { inRoot, readJson } from '../../scripts/lib/paths.mjs';
import { runQuietly } from '../../scripts/lib/processes.mjs';

const ASKED_FOR = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  // Reminders are set again after a restart.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const BLOCKED = ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

const permissionTags = (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

function dependencyFolders(home, modules) {
  const { dependencies } = readJson(join(home, 'package.json'));
  return Object.keys(dependencies).map((name) => join(modules, name));
}

/** Gradle merges these into the app's own: those of our dependencies, and of Expo's. */
function libraryManifests() {
  const expo = fs.realpathSync(inRoot(APP, 'node_modules/expo'));
  return [
    ...dependencyFolders(inRoot(APP), inRoot(APP, 'node_modules')),
    ...dependencyFolders(expo, join(expo, '..')),
  ]
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .map((file) => fs.readFileSync(file, 'utf8'));
}

describe('the Android manifest', () => {
  let manifest;

  beforeAll(async () => {
    // Prebuild rewrites the project that it runs in, so it gets a copy.
    const copy = fs.mkdtempSync(join(tmpdir(), 'turnabout-prebuild-'));
    const generated = ['node_modules', 'android', 'dist', '.expo'].map((name) => inRoot(APP, name));
    try {
      fs.cpSync(inRoot(APP), copy, {
        recursive: true,
        filter: (path) => !generated.includes(path),
      });
      fs.symlinkSync(inRoot(APP, 'node_modules'), join(copy, 'node_modules'), 'junction');
      const prebuild = [expoBin(), 'prebuild', '--platform', 'android', '--no-install'];
      await runQuietly(process.execPath, prebuild, { cwd: copy, env: EXPO_ENV });
      manifest = fs.readFileSync(join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
    } finally {
      fs.rmSync(copy, { recursive: true });
    }
  });

  it('removes the permissions that libraries add and the app has no use for', () => {
    const removed = permissionTags(manifest).filter((tag) => tag.includes('tools:node="remove"'));
    expect(removed.map(nameOf).sort()).toEqual(BLOCKED);
  });

  it('asks for the listed permissions and no others, libraries included', () => {
    const named = new Set([manifest, ...libraryManifests()].flatMap(permissionTags).map(nameOf));
    expect([...named].filter((name) => !BLOCKED.includes(name)).sort()).toEqual(ASKED_FOR);
  });

  it('asks for storage only on phones older than Android 13', () => {
    const storage = permissionTags(manifest).filter((tag) => tag.includes('EXTERNAL_STORAGE'));
    expect(storage).toEqual(Array(2).fill(expect.stringContaining('android:maxSdkVersion="32"')));
  });

  it('allows no unencrypted traffic', () => {
    expect(manifest).not.toContain('usesCleartextTraffic');
  });

  it('keeps the secure store out of backups', () => {
    expect(manifest).toContain('android:fullBackupContent="@xml/secure_store');
    expect(manifest).toContain('android:dataExtractionRules="@xml/secure_store');
  });

  it('leaves Back to the app', () => {
    expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
  });
});
