import {readdirSync} from 'node:fs';
import path from 'node:path';
import {APP_GRADLE_PATH, readText, readXml} from './projectFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

const {application, queries} = readManifest('main');

test('the release manifests request no permission, and remove network and storage access', () => {
  const permissions = ['main', 'release'].flatMap(
    sourceSet => readManifest(sourceSet)['uses-permission'],
  );

  expect(
    permissions.map(permission => [
      permission['android:name'],
      permission['tools:node'],
    ]),
  ).toEqual([
    ['android.permission.WRITE_EXTERNAL_STORAGE', 'remove'],
    ['android.permission.READ_EXTERNAL_STORAGE', 'remove'],
    ['android.permission.INTERNET', 'remove'],
  ]);
});

test('the debug manifest requests network access for Metro', () => {
  expect(readManifest('debug')['uses-permission']).toEqual([
    {'android:name': 'android.permission.INTERNET'},
  ]);
});

test('cloud backup is disabled', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('mail apps are visible to the app', () => {
  expect(queries.intent).toEqual({
    action: {'android:name': 'android.intent.action.SENDTO'},
    data: {'android:scheme': 'mailto'},
  });
});

test('the keyboard resizes the window', () => {
  expect(application.activity['android:windowSoftInputMode']).toBe(
    'adjustResize',
  );
});

test('the orientation is not locked', () => {
  expect(application.activity).not.toHaveProperty('android:screenOrientation');
});

test('edge-to-edge is enabled', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^edgeToEdgeEnabled=true$/m,
  );
});

test('the activity sets the fragment factory of react-native-screens before super.onCreate', () => {
  expect(
    readText('android/app/src/main/java/app/counterfoil/MainActivity.kt'),
  ).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test('the asset directory holds the fonts under their family names', () => {
  const [, assetDirectory] = readText(APP_GRADLE_PATH).match(
    /assets\.srcDir "(.+)"/,
  );

  expect(
    readdirSync(path.join('android/app', assetDirectory, 'fonts')),
  ).toEqual(
    expect.arrayContaining([
      'Inter-Bold.ttf',
      'Inter-Medium.ttf',
      'Inter-Regular.ttf',
      'Inter-SemiBold.ttf',
    ]),
  );
});

test('only the debug build is signed with the debug key', () => {
  expect(readText(APP_GRADLE_PATH).match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.debug',
    'signingConfigs.release',
  ]);
});

test.each(['background', 'foreground', 'monochrome'])(
  'the adaptive icon has a %s image',
  layer => {
    const icon = readXml(
      `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`,
    )['adaptive-icon'];
    const imageName = path.basename(icon[layer]['android:drawable']);

    expect(readdirSync(`${RESOURCE_DIRECTORY}/mipmap-xxxhdpi`)).toContain(
      `${imageName}.png`,
    );
  },
);

test.each([
  ['values', '#f4f5f7'],
  ['values-night', '#121212'],
])('the launch background in %s is %s', (directory, expectedColor) => {
  const {resources} = readXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`);

  expect(resources.color).toContainEqual({
    name: 'window_background',
    '#text': expectedColor,
  });
});
