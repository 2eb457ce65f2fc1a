import {expect, it} from 'vitest';

import {createVideoDocument, resolveVideoSource} from '../../../src/features/products/videoPlayer';

const getMediaUrl = path => `https://api.apobell.test${path}`;

it.each(['https://www.youtube.com/watch?t=3&v=abcdefghijk', 'https://youtu.be/abcdefghijk'])(
  'embeds %s from the host without cookies',
  videoUrl => {
    expect(resolveVideoSource(videoUrl, getMediaUrl).url).toContain(
      'https://www.youtube-nocookie.com/embed/abcdefghijk',
    );
  },
);

it('plays a video file in a video element', () => {
  expect(resolveVideoSource('https://videos.test/inhaler.MP4?v=2', getMediaUrl).element).toBe(
    'video',
  );
});

it('resolves a media path against the API', () => {
  expect(resolveVideoSource('/media/abc', getMediaUrl).url).toBe(
    'https://api.apobell.test/media/abc',
  );
});

it.each(['javascript:alert(1)', 'http://videos.test/a.mp4', 'https://youtube.com@videos.test/'])(
  'refuses the address %s',
  videoUrl => {
    expect(resolveVideoSource(videoUrl, getMediaUrl)).toBeNull();
  },
);

it('escapes markup in the video address', () => {
  expect(
    createVideoDocument(
      {element: 'iframe', url: 'https://videos.test/"><script>'},
      {title: 'Video', failureMessage: '<script>'},
    ),
  ).not.toContain('<script');
});
