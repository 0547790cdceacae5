import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { appFolder, captures, filesIn, read } from './files';

const manifest = read('android/app/src/main/AndroidManifest.xml');

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every package path in %s exists',
  (gradleFile) => {
    const paths = captures(read(gradleFile), /["']([^"']*node_modules[^"']*)["']/g);
    expect(paths.length).toBeGreaterThan(1);
    expect(paths.filter((path) => !existsSync(join(appFolder, dirname(gradleFile), path)))).toEqual(
      []
    );
  }
);

test('every resource that is used is defined', () => {
  const xmlFiles = filesIn('android/app/src/main', /\.xml$/);
  const xml = xmlFiles.map(read).join('');
  const kotlin = filesIn('android', /\.kt$/).map(read).join('');
  const defined = [
    ...xmlFiles.map((path) => `${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`),
    ...[...xml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`
    ),
    ...captures(xml, /"@\+(id\/\w+)"/g),
  ];
  const used = [
    ...captures(xml, /[">]@(\w+\/\w+)/g),
    ...captures(kotlin, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
  // AppCompat brings the resources whose names begin with abc_.
  expect(used.filter((name) => !defined.includes(name) && !name.includes('/abc_'))).toEqual([]);
});

test('every class that the manifest names exists', () => {
  const classes = captures(manifest, /android:name="(\.[\w.]+)"/g);
  expect(classes).toHaveLength(3);
  for (const name of classes) {
    expect(
      read(`android/app/src/main/java/app/preflight/briefing${name.replaceAll('.', '/')}.kt`)
    ).toContain(`class ${name.split('.').at(-1)}`);
  }
});

test.each([
  'permission.INTERNET',
  'permission.ACCESS_COARSE_LOCATION',
  'permission.POST_NOTIFICATIONS',
  'vending.BILLING',
  'action.TTS_SERVICE',
  'geo.API_KEY',
  'android:dataExtractionRules',
  'android:scheme="preflight"',
  'android.appwidget.provider',
])('the manifest declares %s', (entry) => {
  expect(manifest).toContain(entry);
});

test("a code's link is a verified app link, on the backend's host", () => {
  const [filter] = captures(manifest, /<intent-filter android:autoVerify="true">([^]*?)<\/intent/g);
  expect(filter).toMatch(/action.VIEW[^]*category.DEFAULT[^]*category.BROWSABLE/);
  expect(filter).toContain('scheme="https" android:host="${linkHost}" android:pathPrefix="/r/"');
  expect(read('android/app/build.gradle')).toMatch(/manifestPlaceholders.linkHost = .*BACKEND_URL/);
});

test('the release is shrunk by R8, which keeps the class that holds the settings', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toMatch(/minifyEnabled true\s+proguardFiles .*optimize.*"proguard-rules.pro"/);
  const rules = read('android/app/proguard-rules.pro');
  expect(rules).toContain(`-keep class ${captures(gradle, /namespace "(.+)"/g)}.BuildConfig `);
  expect(rules).not.toMatch(/^-dont(shrink|obfuscate|optimize)/m);
});

test("R8 keeps the package that Skia's classes are in", () => {
  const [kept] = captures(read('android/app/proguard-rules.pro'), /-keep class (.*skia)\.\*\*/g);
  const sources = '../node_modules/@shopify/react-native-skia/android/src/main/java';
  expect(existsSync(join(appFolder, sources, ...kept.split('.')))).toBe(true);
});
