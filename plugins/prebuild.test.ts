import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

// Prebuild also rewrites package.json, so it runs on a copy.
const project = mkdtempSync(join(tmpdir(), 'warehouse-prebuild-'));
const written = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const path of ['app.json', 'package.json', 'assets/icons', 'plugins']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 240_000);
afterAll(() => rmSync(project, { recursive: true }));

test('iOS starts through the scene life cycle', () => {
  expect(written('ios/Warehouse/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
  );
  expect(written('ios/Warehouse/AppDelegate.swift')).not.toContain('UIWindow(frame:');
});

test('a scanner that wakes does not restart the Android app', () => {
  const [, handled] = /android:configChanges="(.+?)"/.exec(
    written('android/app/src/main/AndroidManifest.xml'),
  );
  expect(handled.split('|')).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test("Android trusts a user's root, and only a development build may use plain HTTP", () => {
  const config = (variant) => written(`android/app/src/${variant}/res/xml/network_security_config.xml`);
  expect(written('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  expect(config('main')).toMatch(/cleartextTrafficPermitted="false"[^]*src="system"[^]*src="user"/);
  expect(config('debug')).toContain('cleartextTrafficPermitted="true"');
});

test("Android's store has room for a large catalogue", () => {
  expect(written('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
});
