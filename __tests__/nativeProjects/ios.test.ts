import fs from 'node:fs';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import {version} from '../../package.json';

const PNG_COLOR_TYPE_RGB = 2;

const readText = path => fs.readFileSync(`ios/${path}`, 'utf8');
const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const project = readText('Trocarta.xcodeproj/project.pbxproj');
const info = plist.parse(readText('Trocarta/Info.plist'));

test.each([
  'Info.plist',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
  'Trocarta.entitlements',
])('%s is well-formed XML', name => {
  expect(XMLValidator.validate(readText(`Trocarta/${name}`))).toBe(true);
});

test('every source file that the project names exists', () => {
  const paths = findCaptures(project, / = (Trocarta\/[^;]+);/g);

  const missingPaths = paths.filter(path => !fs.existsSync(`ios/${path}`));

  expect(paths).not.toHaveLength(0);
  expect(missingPaths).toEqual([]);
});

test('every object ID in the project is defined exactly once', () => {
  const expected = [...new Set(project.match(/\b[0-9A-F]{24}\b/g))].sort();

  const actual = findCaptures(project, /^\t\t([0-9A-F]{24}) .*= \{/gm).sort();

  expect(actual).toEqual(expected);
});

test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  '%s is copied into the app bundle',
  name => {
    expect(project).toContain(`/* ${name} in Resources */,`);
  },
);

test.each(['es', 'en'])('every purpose string is localized in %s', language => {
  const expected = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  const strings = readText(`Trocarta/${language}.lproj/InfoPlist.strings`);

  expect(findCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual(expected);
});

test('the scene manifest names a scene delegate that the app defines', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  const actual = findCaptures(
    readText('Trocarta/AppDelegate.swift'),
    /^class (\w+): .*UIWindowSceneDelegate/gm,
  ).map(name => `$(PRODUCT_MODULE_NAME).${name}`);

  expect(actual).toEqual([UISceneDelegateClassName]);
});

test('the default language is Spanish', () => {
  expect(info.CFBundleDevelopmentRegion).toBe('es');
});

test('Info.plist has no App Transport Security exception', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('the Maps key is read from a build setting', () => {
  expect(info.GoogleMapsApiKey).toBe('$(TROCARTA_MAPS_API_KEY)');
});

test('the entitlements enable Sign in with Apple', () => {
  const actual = plist.parse(readText('Trocarta/Trocarta.entitlements'));

  expect(actual['com.apple.developer.applesignin']).toEqual(['Default']);
});

test('the privacy manifest declares no tracking', () => {
  const actual = plist.parse(readText('Trocarta/PrivacyInfo.xcprivacy'));

  expect(actual.NSPrivacyTracking).toBe(false);
});

test('the app icon is 1024 pixels square without an alpha channel', () => {
  const expected = {width: 1024, height: 1024, colorType: PNG_COLOR_TYPE_RGB};

  const png = fs.readFileSync(
    'ios/Trocarta/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  const actual = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };

  expect(actual).toEqual(expected);
});

test('MARKETING_VERSION equals the package version in both configurations', () => {
  const actual = findCaptures(project, /MARKETING_VERSION = (.+);/g);

  expect(actual).toEqual([version, version]);
});
