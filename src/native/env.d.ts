/** react-native-dotenv replaces these imports at build time. See `.env.example`. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
  export const PUBLISHER_NAME: string | undefined;
  export const PUBLISHER_ADDRESS: string | undefined;
  export const PUBLISHER_EMAIL: string | undefined;
  export const PUBLISHER_PHONE: string | undefined;
  export const PUBLISHER_REPRESENTATIVE: string | undefined;
  export const PUBLISHER_REGISTER: string | undefined;
  export const PUBLISHER_VAT_ID: string | undefined;
  export const PRIVACY_EMAIL: string | undefined;
}
