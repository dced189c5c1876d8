import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {readText, readXml} from './projectFiles';

const MAIL_PACKAGE = 'node_modules/react-native-mail';
const PDF_SOURCES =
  'node_modules/react-native-html-to-pdf/android/src/main/java';

test('each patch is for the version in package.json', () => {
  expect(readdirSync('patches')).toEqual(
    [
      '@gorhom/bottom-sheet',
      'react-native-html-to-pdf',
      'react-native-mail',
    ].map(name => `${name.replace('/', '+')}+${dependencies[name]}.patch`),
  );
});

describe('the installed react-native-mail', () => {
  const androidModule = readText(
    `${MAIL_PACKAGE}/android/src/main/java/com/chirag/RNMail/RNMailModule.java`,
  );

  test('calls back on Android', () => {
    expect(androidModule).toContain('callback.invoke(null, "opened")');
  });

  test('sends an intent without a selector', () => {
    expect(androidModule).not.toContain('setSelector');
  });

  test('serves only the cache directory', () => {
    const {paths} = readXml(
      `${MAIL_PACKAGE}/android/src/main/res/xml/provider_paths.xml`,
    );

    expect(Object.keys(paths).filter(key => key.endsWith('-path'))).toEqual([
      'cache-path',
    ]);
  });

  test('presents from the top view controller on iOS', () => {
    expect(readText(`${MAIL_PACKAGE}/RNMail/RNMail.m`)).toContain(
      '[RCTPresentedViewController() presentViewController:mail',
    );
  });
});

describe('the installed react-native-html-to-pdf', () => {
  test('does not log its options', () => {
    expect(
      readText(`${PDF_SOURCES}/com/htmltopdf/HtmlToPdfModule.kt`),
    ).not.toContain('$options');
  });

  test('allows ten minutes on Android', () => {
    expect(readText(`${PDF_SOURCES}/android/print/PdfConverter.kt`)).toContain(
      'CONVERSION_TIMEOUT_MS = 600000L',
    );
  });
});

describe('the installed @gorhom/bottom-sheet', () => {
  const SHEET_SOURCES = 'node_modules/@gorhom/bottom-sheet/src';

  test('accepts position 0 after a rotation', () => {
    expect(
      readText(`${SHEET_SOURCES}/components/bottomSheet/BottomSheet.tsx`),
    ).toContain('if (targetPosition === undefined)');
  });

  test('animates its height with the configuration of its position', () => {
    expect(
      readText(`${SHEET_SOURCES}/components/bottomSheet/BottomSheet.tsx`),
    ).toMatch(/<BottomSheetContent[^>]*animationConfigs=/);
  });

  test('reads the screen height each time the keyboard shows', () => {
    expect(readText(`${SHEET_SOURCES}/hooks/useAnimatedKeyboard.ts`)).toMatch(
      /handleOnKeyboardShow = .*\n\s+const SCREEN_HEIGHT/,
    );
  });
});
