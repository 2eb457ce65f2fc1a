import axios from 'axios';
import {globalHttpAgent, globalHttpsAgent} from 'request-filtering-agent';

const DOWNLOAD_TIMEOUT_MS = 15_000;

type DownloadOptions = {
  maxByteCount: number;
  /** The origin that the operator named. Only it may resolve to a private network address. */
  trustedOrigin: string | undefined;
};

export const downloadFile = async (
  url: URL,
  {maxByteCount, trustedOrigin}: DownloadOptions,
): Promise<Buffer> => {
  const response = await axios.get<Buffer>(url.href, {
    responseType: 'arraybuffer',
    maxContentLength: maxByteCount,
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    ...(url.origin !== trustedOrigin && {httpAgent: globalHttpAgent, httpsAgent: globalHttpsAgent}),
    beforeRedirect: request => {
      if (new URL(request.href).origin !== trustedOrigin) {
        request.agents = {http: globalHttpAgent, https: globalHttpsAgent};
      }
    },
  });
  return response.data;
};
