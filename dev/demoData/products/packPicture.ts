import type {EverydayProduct} from './everydayProducts';
import {PACK_SHAPES} from './packShapes';

const PACK_COLORS = '#C62F4B #1668B8 #0B7F6B #C2570C #6B3FC4 #A82C86 #3C7D1E #0E7490'.split(' ');

/** Returns the SVG of a carton with its contents beside it. */
export const drawPackPicture = (product: EverydayProduct): string => {
  const color = PACK_COLORS[(product.serialNumber - 1) % PACK_COLORS.length];
  const titleFontSize = Math.min(52, Math.floor(610 / product.title.length));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="560" color="${color}">
    <linearGradient id="foil" x2="1" y2="1">
      <stop stop-color="#EDF0F6"/><stop offset="1" stop-color="#C3C9D7"/>
    </linearGradient>
    <linearGradient id="container">
      <stop offset="0.4" stop-color="#FFF"/><stop offset="1" stop-color="#E2E5EE"/>
    </linearGradient>
    <radialGradient id="shadow">
      <stop stop-color="#1D1A49" stop-opacity="0.3"/><stop offset="1" stop-color="#1D1A49" stop-opacity="0"/>
    </radialGradient>
    <rect width="800" height="560" fill="#FFF"/>
    <rect width="800" height="560" fill="currentColor" fill-opacity="0.1"/>
    <circle cx="590" cy="220" r="250" fill="currentColor" fill-opacity="0.07"/>
    <ellipse cx="320" cy="438" rx="320" ry="32" fill="url(#shadow)"/>
    <ellipse cx="650" cy="466" rx="115" ry="18" fill="url(#shadow)"/>
    <g transform="translate(84 136)">
      <path d="M0 0l52 -36h420l-52 36z" fill="#F6F7FB"/>
      <path d="M420 0l52 -36v300l-52 36z" fill="currentColor"/>
      <path d="M420 0l52 -36v300l-52 36z" fill-opacity="0.22"/>
      <rect width="420" height="300" fill="#FFF"/>
      <path d="M0 226q260 10 420 -70v144h-420z" fill="currentColor" fill-opacity="0.2"/>
      <path d="M0 234q260 12 420 -34v100h-420z" fill="currentColor"/>
      <text x="28" y="44" font-size="20" font-weight="600" fill="currentColor">${product.maker}</text>
      <text x="394" y="42" font-size="14" font-weight="600" letter-spacing="2" text-anchor="end" fill="#676588">MUSTER</text>
      <text x="26" y="112" font-size="${titleFontSize}" font-weight="700" fill="#1D1A49">${product.title}</text>
      <text x="28" y="158" font-size="34" font-weight="700" fill="currentColor">${product.strength}</text>
      <text x="28" y="194" font-size="18" fill="#4A4870">Bei ${product.purpose}</text>
      <g font-size="17" font-weight="600" fill="#FFF">
        <text x="28" y="276">${product.form}</text>
        <text x="394" y="276" text-anchor="end">${product.packSize}</text>
      </g>
    </g>
    <g transform="translate(640 466)">${PACK_SHAPES[product.shape]}</g>
  </svg>`;
};
