import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {
  listXcodeSettingValues,
  readText,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Counterfoil/Images.xcassets';
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readText('ios/Counterfoil/Info.plist'));
const privacyManifest = plist.parse(
  readText('ios/Counterfoil/PrivacyInfo.xcprivacy'),
);
const xcodeProject = readText(XCODE_PROJECT_PATH);
const fontNames = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

test('every configuration targets iOS 15.5', () => {
  expect(listXcodeSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([
    '15.5',
  ]);
});

test('the pods target iOS 15.5', () => {
  expect(readText('ios/Podfile')).toContain("minimum_ios_version = '15.5'");
});

test('the app targets iPhone and iPad', () => {
  expect(listXcodeSettingValues('TARGETED_DEVICE_FAMILY')).toEqual(['1,2']);
});

test('every orientation is supported', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test('the scene manifest names the scene delegate', () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ],
  });
});

test('the database is in Application Support', () => {
  expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('the only usage description is for the photo library that react-native-share links', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSPhotoLibraryUsageDescription']);
});

test('every text font and the icon font are registered', () => {
  expect(infoPlist.UIAppFonts).toEqual([
    ...fontNames,
    'MaterialDesignIcons.ttf',
  ]);
});

test.each([
  ['SceneDelegate.swift', 'Sources'],
  ['PrivacyInfo.xcprivacy', 'Resources'],
  ...fontNames.map(fontName => [fontName, 'Resources']),
])('%s is in the %s build phase', (fileName, phaseName) => {
  expect(xcodeProject).toContain(`/* ${fileName} in ${phaseName} */,`);
});

test('every object that the Xcode project references is defined', () => {
  const referencedIds = new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g));
  const definedIds = new Set(xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm));

  expect(referencedIds).toEqual(definedIds);
});

test('every source path in the Xcode project exists', () => {
  const paths = xcodeProject.match(/(?<=path = )(Counterfoil|\.\.)\/[^;]+/g);

  expect(paths.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each([
  ['FileTimestamp', 'C617.1'],
  ['DiskSpace', 'E174.1'],
])(
  "the privacy manifest gives a reason for SQLite's use of %s",
  (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  },
);

test('the app icon is 1024 pixels square without an alpha channel', () => {
  const png = readFileSync(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
  const header = {
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png.readUInt8(25),
  };

  expect(header).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});

test('the launch background has a light and a dark color', () => {
  const {colors} = JSON.parse(
    readText(`${ASSET_CATALOG}/LaunchBackground.colorset/Contents.json`),
  );

  expect(colors).toMatchObject([
    {color: {components: {red: '0xF4', green: '0xF5', blue: '0xF7'}}},
    {
      appearances: [{value: 'dark'}],
      color: {components: {red: '0x12', green: '0x12', blue: '0x12'}},
    },
  ]);
});
