import {relative, resolve, sep} from 'node:path';

export type Platform = 'ios' | 'android';

/** The part of the output of `react-native config` that autolinking uses. */
export type AutolinkingConfig = {
  dependencies: Partial<Record<string, {platforms: Partial<Record<Platform, object | null>>}>>;
};

const DEVELOPMENT_MODULE = /^(dev|test)\/|(^|\/)node_modules\/(react-native-web|sql\.js)\//;
const DEFERRED_MODULE = /node_modules\/(victory|@cantoo\/|react-native-quick-crypto)/;

/** Converts the `sources` of a source map to paths from the project root, with forward slashes. */
export const toModulePaths = (sources: string[], projectDirectory: string): string[] =>
  sources.map(source =>
    relative(projectDirectory, resolve(projectDirectory, source)).replaceAll(sep, '/'),
  );

export const assertNoDevelopmentModules = (modulePaths: string[]): void => {
  const developmentPaths = modulePaths.filter(path => DEVELOPMENT_MODULE.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(
      `A release bundle must not contain development modules, found ${developmentPaths.join(', ')}`,
    );
  }
};

/** The chart, PDF and cryptography packages are slow to evaluate, so they load on first use. */
export const assertNoDeferredModules = (evaluatedPaths: string[]): void => {
  const deferredPath = evaluatedPaths.find(path => DEFERRED_MODULE.test(path));
  if (deferredPath) {
    throw new Error(`Startup and the tabs must not evaluate ${deferredPath}`);
  }
};

export const listPackageNames = (modulePaths: string[]): string[] => [
  ...new Set(
    modulePaths.flatMap(path => /^node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
  ),
];

/** A bundled package whose native code is not linked throws on the phone when it is imported. */
export const assertPackagesLinked = (
  nativePackageNames: string[],
  config: AutolinkingConfig,
  platform: Platform,
): void => {
  const unlinkedNames = nativePackageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `The ${platform} bundle imports packages that are not linked: ${unlinkedNames.join(', ')}`,
    );
  }
};
