import {existsSync, readFileSync} from 'node:fs';
import {Script} from 'node:vm';

import {type Platform, toModulePaths} from '../bundleChecks';

export type BundledModule = {path: string; byteCount: number};

/** `modules` is in the order in which `script` defines them. */
export type ReleaseBundle = {script: Script; modules: BundledModule[]};

export const readReleaseBundle = (platform: Platform): ReleaseBundle => {
  const bundlePath = `build/${platform}/index.bundle`;
  if (!existsSync(bundlePath)) {
    throw new Error(`${bundlePath} does not exist. Create it with "npm run bundle".`);
  }
  const code = readFileSync(bundlePath, 'utf8');
  // Metro writes the polyfills, then one `__d(…)` call per module, in the order of `sources`.
  const [, ...definitions] = code.split(/^(?=__d\()/m);
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    script: new Script(code, {filename: bundlePath}),
    modules: toModulePaths(sources.slice(-definitions.length), process.cwd()).map(
      (path, index) => ({
        path,
        byteCount: Buffer.byteLength(definitions[index]),
      }),
    ),
  };
};
