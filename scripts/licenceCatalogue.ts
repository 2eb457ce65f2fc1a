import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';

import type {LicensedPackage} from '../src/features/legal/licences';

type Manifest = {
  name: string;
  version: string;
  private?: boolean;
  license?: string;
  homepage?: string;
  repository?: string | {url: string};
  dependencies?: Record<string, string>;
};

type LicenceEntry = {name: string; licence: string; text?: string; url?: string};

const PROJECT_DIRECTORY = resolve(__dirname, '..');

/** Libraries declare these as dependencies, but they run only on the build machine. */
const BUILD_TOOL =
  /^(@types\/|@babel\/(?!runtime$)|@expo\/|@jest\/|jest-|babel-|metro-(?!runtime$)|hermes-|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(commander|glob|tinyglobby|typescript|yargs|react-devtools-core)$)/;

/** Gradle and CocoaPods supply these, so node_modules has no licence file for them. */
const NATIVE_LIBRARIES: LicenceEntry[] = [
  {
    name: 'Mapbox Maps SDK',
    licence: 'Mapbox Terms of Service',
    url: 'https://www.mapbox.com/legal/tos',
  },
  {
    name: 'Google ML Kit (Android)',
    licence: 'ML Kit Terms of Service',
    url: 'https://developers.google.com/ml-kit/terms',
  },
  {
    name: 'Google Play services (Android)',
    licence: 'Android Software Development Kit License',
    url: 'https://developer.android.com/studio/terms',
  },
  {name: 'AndroidX (Android)', licence: 'Apache-2.0', url: 'https://github.com/androidx/androidx'},
  {name: 'Fresco (Android)', licence: 'MIT', url: 'https://github.com/facebook/fresco'},
  {name: 'OkHttp (Android)', licence: 'Apache-2.0', url: 'https://github.com/square/okhttp'},
  {name: 'Folly', licence: 'Apache-2.0', url: 'https://github.com/facebook/folly'},
  {name: 'Hermes', licence: 'MIT', url: 'https://github.com/facebook/hermes'},
  {name: 'OpenSSL', licence: 'Apache-2.0', url: 'https://github.com/openssl/openssl'},
];

const readManifest = (directory: string): Manifest =>
  JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));

const findPackageDirectory = (name: string, parentDirectory: string): string => {
  const directory = join(parentDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (parentDirectory === PROJECT_DIRECTORY) {
    throw new Error(`name must be an installed package, received ${name}`);
  }
  return findPackageDirectory(name, dirname(parentDirectory));
};

const listRuntimeDirectories = (): string[] => {
  const directories = new Set([PROJECT_DIRECTORY]);
  // Iteration over a Set also visits the members that are added during it.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter(name => !BUILD_TOOL.test(name))
      .forEach(name => directories.add(findPackageDirectory(name, directory)));
  }
  return [...directories].filter(directory => !readManifest(directory).private);
};

/** Returns one paragraph per line: a file's own line breaks do not fit a phone's width. */
const readParagraphs = (path: string): string =>
  readFileSync(path, 'utf8')
    .replace(/[-=*]{4,}/g, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');

const getProjectUrl = ({name, homepage, repository}: Manifest): string => {
  const url = homepage ?? (typeof repository === 'string' ? repository : repository?.url);
  if (!url) {
    throw new Error(`Package ${name} has no licence file, homepage or repository`);
  }
  return url.startsWith('https://')
    ? url
    : `https://github.com/${url.replace(/^.*github(\.com)?[:/]|\.git$/g, '')}`;
};

const readPackageEntry = (directory: string): LicenceEntry => {
  const manifest = readManifest(directory);
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[sc]e|copying|notice)/i.test(fileName))
    .sort()
    .map(fileName => readParagraphs(join(directory, fileName)))
    .join('\n');
  const {name, license: licence = text.split('\n')[0]} = manifest;
  return text ? {name, licence, text} : {name, licence, url: getProjectUrl(manifest)};
};

export const buildLicenceCatalogue = (): {packages: LicensedPackage[]; texts: string[]} => {
  // Of several versions of a package, the one nearest to the project is listed.
  const packageEntries = listRuntimeDirectories()
    .map(readPackageEntry)
    .filter((entry, index, entries) => entries.findIndex(({name}) => name === entry.name) === index)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const fontEntry = {
    name: 'Inter',
    licence: 'OFL-1.1',
    text: readParagraphs(join(PROJECT_DIRECTORY, 'assets/fonts/OFL.txt')),
  };
  const entries: LicenceEntry[] = [fontEntry, ...NATIVE_LIBRARIES, ...packageEntries];
  const texts = [...new Set(entries.flatMap(({text}) => text ?? []))];
  return {
    packages: entries.map(({text, ...entry}) =>
      text ? {...entry, textIndex: texts.indexOf(text)} : entry,
    ),
    texts,
  };
};
