/** A test compares it with package.json, which is too large to bundle for one field. */
export const APP_VERSION = '2.0.0';
