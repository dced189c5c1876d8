import path from 'node:path';

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/(sql\.js|react-native-web)\//;

/** Returns those of `modulePaths` that must not ship, relative to `projectDirectory`. */
export function findDevelopmentModules(
  modulePaths: readonly string[],
  projectDirectory: string,
): string[] {
  return modulePaths
    .map(modulePath =>
      path.relative(projectDirectory, modulePath).replaceAll(path.sep, '/'),
    )
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
}
