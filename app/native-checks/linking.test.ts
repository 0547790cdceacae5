import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { appFolder, captures, read } from './files';

const reactNative = (...words) =>
  execFileSync('npx', ['react-native', ...words], { cwd: appFolder, encoding: 'utf8' });

test('autolinking finds every native library for both platforms', () => {
  const { dependencies } = JSON.parse(reactNative('config'));
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
    (name) =>
      existsSync(join(appFolder, '../node_modules', name, 'android')) && !name.includes('firebase')
  );
  expect(native.length).toBeGreaterThan(15);
  expect(
    native.filter(
      (name) => !dependencies[name]?.platforms.ios || !dependencies[name].platforms.android
    )
  ).toEqual([]);
});

test('codegen writes the specs that the widget modules implement', () => {
  const folder = mkdtempSync(join(tmpdir(), 'preflight-codegen-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  reactNative('codegen', '--platform', 'all', '--outputPath', folder);
  const written = readdirSync(folder, { recursive: true }).join('\n');
  expect(written).toContain('NativeHomeWidgetSpec.java');
  expect(written).toContain('PreflightSpecs/PreflightSpecs.h');
});

test("Android's autolinking runs again when a file that decides it changes", () => {
  const [list] = captures(read('android/settings.gradle'), /lockFiles = appFolder\.files\((.*)\)/g);
  const watched = captures(list, /"(.*?)"/g);
  const [firebaseFile] = captures(read('react-native.config.js'), /'android', '(.*?)'/g);
  expect(watched).toEqual(expect.arrayContaining([firebaseFile, 'react-native.config.js']));
  const absent = watched.filter((path) => !existsSync(join(appFolder, path)));
  expect(absent.filter((path) => path !== firebaseFile)).toEqual([]);
});
