import {clearData, setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';

const isPublicToken = (accessToken: string | undefined): accessToken is string =>
  accessToken?.startsWith('pk.') ?? false;

// On Android a map without a token crashes the process, and `setTelemetryEnabled` creates a map.
export const configureMapbox = async (accessToken: string | undefined): Promise<void> => {
  if (!isPublicToken(accessToken)) {
    throw new Error('accessToken must be a public Mapbox token, which starts with "pk."');
  }
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
};

/** A build without a token has never loaded a tile. */
export const clearMapCache = async (accessToken: string | undefined): Promise<void> => {
  if (isPublicToken(accessToken)) {
    await setAccessToken(accessToken);
    await clearData();
  }
};
