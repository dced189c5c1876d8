import {readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';

export const APP_GRADLE_PATH = 'android/app/build.gradle';
export const XCODE_PROJECT_PATH = 'ios/Counterfoil.xcodeproj/project.pbxproj';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});

export function readText(path) {
  return readFileSync(path, 'utf8');
}

export function readXml(path) {
  return xmlParser.parse(readText(path));
}

/** Returns the distinct values of a build setting across the Xcode project's configurations. */
export function listXcodeSettingValues(settingName) {
  const matches = readText(XCODE_PROJECT_PATH).matchAll(
    new RegExp(`\\b${settingName} = "?(.+?)"?;`, 'g'),
  );
  return [...new Set([...matches].map(match => match[1]))];
}
