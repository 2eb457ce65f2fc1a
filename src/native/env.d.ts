/** react-native-dotenv replaces these imports at build time. See `.env.example`. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const MAPBOX_ACCESS_TOKEN: string | undefined;
}
