import {execFileSync} from 'node:child_process';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {
  APP_GRADLE_PATH,
  listXcodeSettingValues,
  readText,
} from './projectFiles';

test('the Android version equals that of package.json', () => {
  expect(readText(APP_GRADLE_PATH)).toContain(`versionName "${version}"`);
});

test('the iOS version equals that of package.json', () => {
  expect(listXcodeSettingValues('MARKETING_VERSION')).toEqual([version]);
});

test('both platforms have the same build number', () => {
  const [, versionCode] = readText(APP_GRADLE_PATH).match(/versionCode (\d+)/);

  expect(listXcodeSettingValues('CURRENT_PROJECT_VERSION')).toEqual([
    versionCode,
  ]);
});

test('the Android application id is app.counterfoil', () => {
  expect(readText(APP_GRADLE_PATH)).toContain(
    'applicationId "app.counterfoil"',
  );
});

test('the iOS bundle identifier is app.counterfoil', () => {
  expect(listXcodeSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    'app.counterfoil',
  ]);
});

test.each([
  [
    'android/app/src/main/java/app/counterfoil/MainActivity.kt',
    `getMainComponentName(): String = "${appName}"`,
  ],
  ['ios/Counterfoil/SceneDelegate.swift', `withModuleName: "${appName}"`],
])('%s starts the component named in app.json', (path, expectedCode) => {
  expect(readText(path)).toContain(expectedCode);
});

test("no native file holds the React Native template's name", () => {
  const templateName = /hello ?world|hello app|org\.reactjs|powered by react/i;
  const paths = execFileSync('git', ['ls-files', 'android', 'ios'], {
    encoding: 'utf8',
  })
    .trim()
    .split('\n');

  expect(
    paths.filter(path => templateName.test(path + readText(path))),
  ).toEqual([]);
});
