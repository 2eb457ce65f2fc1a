const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');

const {z} = require('zod');

const EMAIL_SCHEMA = z.email('must be an e-mail address');
const REQUIRED_TEXT_SCHEMA = z.string().regex(/\S/, 'must be set');

const RELEASE_SETTINGS_SCHEMA = z.object({
  API_URL: z
    .string()
    .refine(url => url.startsWith('https://') && URL.canParse(url), 'must be an https address'),
  MAPBOX_ACCESS_TOKEN: z.string().regex(/^(pk\.|$)/, 'must be a public token ("pk.…")'),
  PUBLISHER_NAME: REQUIRED_TEXT_SCHEMA,
  PUBLISHER_ADDRESS: REQUIRED_TEXT_SCHEMA,
  PUBLISHER_EMAIL: EMAIL_SCHEMA,
  // The dialler receives every digit, so "+49 (0)30 …" would be a wrong number.
  PUBLISHER_PHONE: z
    .string()
    .regex(/^\+?\d[\d /-]{5,}$/, 'must be a phone number without brackets'),
  PUBLISHER_REPRESENTATIVE: z.string(),
  PUBLISHER_REGISTER: z.string(),
  PUBLISHER_VAT_ID: z.string(),
  PRIVACY_EMAIL: EMAIL_SCHEMA,
});

/** Returns the values that react-native-dotenv compiles in: the last one that is not empty wins. */
const readAppSettings = (directory, mode, environment) => {
  const sources = ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .map(fileName => join(directory, fileName))
    .filter(existsSync)
    .map(path => parseEnv(readFileSync(path, 'utf8')))
    .concat(environment);
  const readValue = name => sources.findLast(source => source[name])?.[name] ?? '';
  return Object.fromEntries(
    Object.keys(RELEASE_SETTINGS_SCHEMA.shape).map(name => [name, readValue(name)]),
  );
};

// A refused Mapbox token is probably a secret one.
const formatValue = (name, value) =>
  name === 'MAPBOX_ACCESS_TOKEN' ? `${value.slice(0, 3)}…` : value;

const validateReleaseSettings = settings => {
  const {error} = RELEASE_SETTINGS_SCHEMA.safeParse(settings);
  if (error) {
    const lines = error.issues.map(
      ({path: [name], message}) =>
        `${name} ${message} in a release build, received "${formatValue(name, settings[name])}"`,
    );
    throw new Error(lines.join('\n'));
  }
};

module.exports = {readAppSettings, validateReleaseSettings};
