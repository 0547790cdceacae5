import { parse } from '@bacons/xcode/json';
import plistModule from '@expo/plist';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { appFolder, captures, filesIn, read } from './files';

const plist = plistModule.default ?? plistModule;
const projectText = read('ios/Preflight.xcodeproj/project.pbxproj');
const { objects } = parse(projectText);
const ofKind = (isa) => Object.values(objects).filter((object) => object.isa === isa);
const targetNamed = (name) => ofKind('PBXNativeTarget').find((target) => target.name === name);
const info = plist.parse(read('ios/Preflight/Info.plist'));

const filesOf = (targetName, phaseKind) =>
  targetNamed(targetName)
    .buildPhases.map((id) => objects[id])
    .filter(({ isa }) => isa === phaseKind)
    .flatMap(({ files }) => files.map((id) => objects[objects[id].fileRef].path));

test('every object that the project refers to is defined', () => {
  expect(projectText.match(/\b[0-9A-F]{24}\b/g).filter((id) => !objects[id])).toEqual([]);
});

test('every file in the project and the Podfile exists', () => {
  const paths = [
    ...ofKind('PBXFileReference')
      .filter(
        ({ sourceTree, path }) =>
          sourceTree === '<group>' && !path.startsWith('Target Support Files')
      )
      .map(({ path }) => path),
    ...captures(projectText, /(?:ENTITLEMENTS|INFOPLIST_FILE|BRIDGING_HEADER) = "?([^";]+)/g),
    ...captures(read('ios/Podfile'), /:path => '(.+)'/g),
    ...captures(read('ios/Podfile'), /require_relative '(.+)'/g).map((path) => `${path}.rb`),
  ];
  expect(paths.filter((path) => !existsSync(join(appFolder, 'ios', path)))).toEqual([]);
});

test('every source file is compiled, and the app embeds the widget', () => {
  const compiled = ['Preflight', 'HomeWidget'].flatMap((name) =>
    filesOf(name, 'PBXSourcesBuildPhase')
  );
  expect(new Set(compiled.map((path) => `ios/${path}`))).toEqual(
    new Set(filesIn('ios', /\.(swift|mm)$/))
  );
  expect(filesOf('Preflight', 'PBXCopyFilesBuildPhase')).toEqual(['HomeWidget.appex']);
});

test('the app and the widget share the group that the report is stored in', () => {
  const groups = captures(read('ios/HomeWidget/HomeReport.swift'), /suiteName: "(.+)"/g);
  for (const name of ['Preflight', 'HomeWidget']) {
    expect(
      plist.parse(read(`ios/${name}/${name}.entitlements`))['com.apple.security.application-groups']
    ).toEqual(groups);
  }
});

test('the app declares its name, icon, fonts, link scheme, background work and reasons', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'Preflight',
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['preflight'] }],
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    NSLocationWhenInUseUsageDescription: expect.stringContaining('stations'),
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
  expect(filesOf('Preflight', 'PBXResourcesBuildPhase').map((path) => basename(path))).toEqual(
    expect.arrayContaining(info.UIAppFonts)
  );
  expect(filesIn('ios', /AppIcon\.png$/)).toHaveLength(1);
});

test('the app has a scene, without which it does not launch on iOS 27', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(read(`ios/Preflight/${name}.swift`)).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`
  );
});

test('the app gives a reason for each protected API that a library links, or Apple refuses the upload', () => {
  for (const api of ['PhotoLibrary', 'PhotoLibraryAdd', 'LocationAlwaysAndWhenInUse']) {
    expect(info[`NS${api}UsageDescription`]).toMatch(/^Preflight .+\.$/);
  }
});

test('static frameworks go with a React core that is built from source', () => {
  const [branch] = captures(read('ios/Podfile'), /^if .*GoogleService-Info.*\n([^]*?)^end/gm);
  expect(branch).toContain('use_frameworks!');
  expect(branch).toContain("ENV['RCT_USE_PREBUILT_RNCORE'] = '0'");
});

test("a code's link is a universal link, whether or not the app is running", () => {
  const entitlements = plist.parse(read('ios/Preflight/Preflight.entitlements'));
  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:$(LINK_HOST)']);
  const { buildConfigurations } = objects[targetNamed('Preflight').buildConfigurationList];
  for (const id of buildConfigurations)
    expect(objects[id].buildSettings.LINK_HOST).toMatch(/\w\.\w/);
  expect(read('ios/Preflight/SceneDelegate.swift')).toMatch(
    /connectionOptions\.userActivities[^]*continue userActivity: NSUserActivity/
  );
});

test('the privacy manifest declares what the backend keeps, and no tracking', () => {
  const manifest = plist.parse(read('ios/Preflight/PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toEqual(
    ['EmailAddress', 'UserID', 'DeviceID', 'PurchaseHistory', 'OtherUserContent'].map((kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    }))
  );
});
