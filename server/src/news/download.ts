import axios from 'axios';
import {globalHttpAgent, globalHttpsAgent} from 'request-filtering-agent';

const DOWNLOAD_TIMEOUT_MS = 15_000;

type DownloadOptions = {
  maxByteCount: number;
  /** Only for an origin that the operator named: a feed must not reach the operator's network. */
  allowsPrivateAddress: boolean;
};

export const downloadFile = async (
  url: string,
  {maxByteCount, allowsPrivateAddress}: DownloadOptions,
): Promise<Buffer> => {
  const response = await axios.get<Buffer>(url, {
    responseType: 'arraybuffer',
    maxContentLength: maxByteCount,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    ...(allowsPrivateAddress ? {} : {httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent}),
  });
  return response.data;
};
