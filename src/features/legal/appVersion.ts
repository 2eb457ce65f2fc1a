/** A test compares it with package.json, which is too large to bundle for one field. */
export const APP_VERSION = '1.0.0';
