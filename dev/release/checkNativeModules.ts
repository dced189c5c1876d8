/** Runs the steps of a native build that need no platform SDK: autolinking and codegen. Run from the project root. */
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {REACT_NATIVE_CLI, runNodeScript} from '../runNodeScript';

type Platform = 'android' | 'ios';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Identifies native packages by their podspec, independently of autolinking. */
function listNativePackages(): string[] {
  const {dependencies}: {dependencies: Record<string, string>} = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      readdirSync(`node_modules/${packageName}`).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

function checkAutolinking(platform: Platform): void {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    runNodeScript(REACT_NATIVE_CLI, ['config', `--platform=${platform}`]),
  );
  const nativePackages = listNativePackages();
  const unlinkedPackages = nativePackages.filter(
    packageName => !dependencies[packageName]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log(`${platform}: autolinked ${nativePackages.length} packages`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, {recursive: true, force: true});
  runNodeScript(CODEGEN_SCRIPT, [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  console.log(`${platform}: codegen wrote ${outputDirectory}`);
}

for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
