import fs from 'node:fs';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {version} from '../../package.json';

const readText = path => fs.readFileSync(path, 'utf8');

const filePaths = fs
  .readdirSync('android/app/src', {recursive: true})
  .map(path => `android/app/src/${path}`);
const xmlPaths = filePaths.filter(path => path.endsWith('.xml'));
const buildScript = readText('android/app/build.gradle');
const {manifest} = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readText('android/app/src/main/AndroidManifest.xml'));

test.each(xmlPaths)('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});

test('every referenced image and XML resource exists', () => {
  const xml = xmlPaths.map(readText).join('');
  // AppCompat supplies the resources prefixed with `abc_`.
  const references = [
    ...xml.matchAll(/@(drawable|mipmap|xml)\/(?!abc_)(\w+)/g),
  ];

  const missingReferences = references.filter(
    ([, type, name]) =>
      !filePaths.some(path => path.match(`/${type}[^/]*/${name}\\.`)),
  );

  expect(references).not.toHaveLength(0);
  expect(missingReferences).toEqual([]);
});

test('the manifest requests only network, foreground location and camera permissions', () => {
  const expected = [
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
  ];

  const actual = manifest['uses-permission'].map(({name}) => name);

  expect(actual).toEqual(expected);
});

test('backup and device transfer are disabled', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test('cleartext traffic follows the placeholder that React Native sets per build type', () => {
  expect(manifest.application.usesCleartextTraffic).toBe(
    '${usesCleartextTraffic}',
  );
});

test('the release build type uses the release signing configuration', () => {
  const actual = buildScript.match(/release \{\s+signingConfig (\S+)/)[1];

  expect(actual).toBe('signingConfigs.release');
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
