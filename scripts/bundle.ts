import {spawnSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, resolve} from 'node:path';

import {
  assertNoDevelopmentModules,
  assertPackagesLinked,
  type AutolinkingConfig,
  listPackageNames,
  type Platform,
  toModulePaths,
} from './bundleChecks';
import {checkLaunch} from './launcher/launchCheck';
import {readReleaseBundle} from './launcher/releaseBundle';

const PLATFORMS: Platform[] = ['ios', 'android'];
const PROJECT_DIRECTORY = resolve(__dirname, '..');
const PACKAGES_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');

// These bundles are checked and never installed, so they need no real server or publisher.
const PLACEHOLDER_SETTINGS = {
  API_URL: 'https://api.example.com',
  PUBLISHER_NAME: 'placeholder',
  PUBLISHER_ADDRESS: 'placeholder',
  PUBLISHER_EMAIL: 'placeholder@example.com',
  PUBLISHER_PHONE: '000000',
  PRIVACY_EMAIL: 'placeholder@example.com',
};

// hermes-compiler ships no binary for other systems, such as Linux on Arm.
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const runCommand = (command: string, commandArguments: string[]): string => {
  const {status, stdout, stderr, error} = spawnSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {...PLACEHOLDER_SETTINGS, ...process.env},
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} failed:\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
};

const runReactNative = (command: string, options: Record<string, string> = {}): string =>
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

const formatFileSize = (path: string): string => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

/** Returns the paths of the bundled modules. */
const createBundle = (platform: Platform, bundlePath: string): string[] => {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });
  return toModulePaths(JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources, PROJECT_DIRECTORY);
};

const compileBytecode = (bundlePath: string, bytecodePath: string): void => {
  const system = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[system];
  if (!hermescPath) {
    console.warn(`  Bytecode     skipped: there is no hermesc for ${system}`);
    return;
  }
  const command = join(PACKAGES_DIRECTORY, 'hermes-compiler/hermesc', hermescPath);
  runCommand(command, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`  Bytecode     ${formatFileSize(bytecodePath)}`);
};

const isNativeLibrary = (packageName: string): boolean =>
  packageName !== 'react-native' &&
  readdirSync(join(PACKAGES_DIRECTORY, packageName)).some(name => name.endsWith('.podspec'));

const checkPlatform = async (
  platform: Platform,
  autolinkingConfig: AutolinkingConfig,
): Promise<void> => {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  console.log(`build/${platform}`);

  const modulePaths = createBundle(platform, bundlePath);
  assertNoDevelopmentModules(modulePaths);
  console.log(`  JavaScript   ${formatFileSize(bundlePath)}, ${modulePaths.length} modules`);

  compileBytecode(bundlePath, join(outputDirectory, 'index.hbc'));

  const nativePackageNames = listPackageNames(modulePaths).filter(isNativeLibrary);
  assertPackagesLinked(nativePackageNames, autolinkingConfig, platform);
  console.log(`  Autolinking  all ${nativePackageNames.length} bundled native libraries`);

  runReactNative('codegen', {platform, outputPath: join(outputDirectory, 'codegen')});
  console.log('  Codegen      passed');

  await checkLaunch(readReleaseBundle(platform));
  console.log('  Launch       onboarding, a restart and each tab');
};

const checkPlatforms = async (): Promise<void> => {
  const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    await checkPlatform(platform, autolinkingConfig);
  }
};

void checkPlatforms();
