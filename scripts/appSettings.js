const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');

/** Returns the values that react-native-dotenv compiles in: the last one that is not empty wins. */
const readAppSettings = (directory, mode, environment) => {
  const sources = ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .map(fileName => join(directory, fileName))
    .filter(existsSync)
    .map(path => parseEnv(readFileSync(path, 'utf8')))
    .concat(environment);
  const readValue = name => sources.findLast(source => source[name])?.[name] ?? '';
  return {apiUrl: readValue('API_URL'), mapboxAccessToken: readValue('MAPBOX_ACCESS_TOKEN')};
};

const validateReleaseSettings = ({apiUrl, mapboxAccessToken}) => {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`API_URL must be an https address in a release build, received "${apiUrl}"`);
  }
  if (mapboxAccessToken && !mapboxAccessToken.startsWith('pk.')) {
    throw new Error(
      `MAPBOX_ACCESS_TOKEN must be a public token ("pk.…"), received "${mapboxAccessToken.slice(0, 3)}…"`,
    );
  }
};

module.exports = {readAppSettings, validateReleaseSettings};
