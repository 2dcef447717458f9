import { PALETTES } from './tokens.js';

const { brandSolid, onSolid } = PALETTES.light;

/** The mark, a tick sending out contactless waves, as SVG text. `scale` leaves room for a launcher's mask. */
export const logoSvg = ({ background = brandSolid, radius = 12, scale = 1 } = {}) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="${radius}" fill="${background}"/>
    <path d="M9.5 24.5l4.5 4.5l8.5-9.5M27.5 18a10 10 0 0 1 0 12M33.5 13.5a17 17 0 0 1 0 21"
      transform="translate(24 24) scale(${scale}) translate(-23.3 -24)" fill="none" stroke="${onSolid}"
      stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
