import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Hermes has neither. fontkit creates a decoder when it loads, and clones tables to subset a font.
for (const [name, polyfill] of Object.entries({TextDecoder, structuredClone})) {
  if (!(name in globalThis)) {
    Object.assign(globalThis, {[name]: polyfill});
  }
}
