/** Builds each platform's release bundle into build/ and compiles it to Hermes bytecode. Run from the project root. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {findDevelopmentModules} from './developmentModules';
import {REACT_NATIVE_CLI, runNodeScript} from '../runNodeScript';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function checkBundleModules(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentModules = findDevelopmentModules(sources, process.cwd());
  if (developmentModules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules:\n${developmentModules.join('\n')}`,
    );
  }
  // This entry reads a default export that Metro does not provide; see `overrides` in package.json.
  if (sources.some(source => /tslib.modules.index\.js$/.test(source))) {
    throw new Error(
      `${sourceMapPath} lists tslib/modules/index.js, which throws when it loads`,
    );
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  // As in the Gradle build, -w silences warnings about globals that the runtime defines.
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${binary}`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  console.log(`Bundling for ${platform}`);
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also pass unminified source to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkBundleModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`Wrote ${bytecodePath} (${sizeMegabytes.toFixed(1)} MB)`);
}

buildBundle('android');
buildBundle('ios');
