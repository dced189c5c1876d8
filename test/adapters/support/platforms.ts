import {Platform} from 'react-native';

export const PLATFORMS = ['ios', 'android'];

const originalPlatform = Platform.OS;

afterEach(() => {
  Platform.OS = originalPlatform;
});

/** Applies until the end of the current test. */
export function setPlatform(platform) {
  Platform.OS = platform;
}
