import {escapeHtml} from '../documents/escapeHtml';

type VideoSource = {element: 'iframe' | 'video'; url: string};

const YOUTUBE_PATTERN =
  /^https:\/\/(?:youtu\.be\/|(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:.*&)?v=|embed\/|shorts\/))([\w-]{11})/i;
const VIMEO_PATTERN = /^https:\/\/(?:www\.)?vimeo\.com\/(\d+)/i;
const VIDEO_FILE_PATTERN = /^[^?#]+\.(mp4|m4v|mov|webm|m3u8)([?#]|$)/i;

/** Returns null unless `videoUrl` is an HTTPS address without credentials. */
export const getVideoHost = (videoUrl: string): string | null =>
  /^https:\/\/(?:www\.)?([\w.-]+)(?::\d+)?(?:[/?#]|$)/i.exec(videoUrl)?.[1] ?? null;

/** Returns null for an address that is neither HTTPS nor a media path of the API. */
export const resolveVideoSource = (
  videoUrl: string,
  getMediaUrl: (path: string) => string,
): VideoSource | null => {
  if (videoUrl.startsWith('/media/')) {
    return {element: 'video', url: getMediaUrl(videoUrl)};
  }
  const youtubeId = YOUTUBE_PATTERN.exec(videoUrl)?.[1];
  if (youtubeId) {
    return {
      element: 'iframe',
      url: `https://www.youtube-nocookie.com/embed/${youtubeId}?playsinline=1&rel=0`,
    };
  }
  const vimeoId = VIMEO_PATTERN.exec(videoUrl)?.[1];
  if (vimeoId) {
    return {element: 'iframe', url: `https://player.vimeo.com/video/${vimeoId}?dnt=1`};
  }
  if (!getVideoHost(videoUrl)) {
    return null;
  }
  return {element: VIDEO_FILE_PATTERN.test(videoUrl) ? 'video' : 'iframe', url: videoUrl};
};

const SHOW_FAILURE = 'this.nextElementSibling.hidden = false; this.remove()';

/** YouTube refuses to play without a referrer, so load the result with an HTTPS base address. */
export const createVideoDocument = (
  {element, url}: VideoSource,
  {title, failureMessage}: {title: string; failureMessage: string},
): string => {
  const attributes =
    element === 'video'
      ? `controls playsinline autoplay onerror="${SHOW_FAILURE}"`
      : 'sandbox="allow-scripts allow-same-origin" allow="fullscreen; encrypted-media"';
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="origin">
<style>body { background: black; color: white; font: 1rem/1.5 sans-serif; } p { margin: 35vh 24px 0; text-align: center; } ${element} { position: fixed; top: 0; left: 0; width: 100%; height: 100%; border: 0; }</style>
<${element} src="${escapeHtml(url)}" title="${escapeHtml(title)}" ${attributes}></${element}>
<p role="alert" hidden>${escapeHtml(failureMessage)}</p>`;
};
