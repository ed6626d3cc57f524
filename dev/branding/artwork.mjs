import {cards} from '../sampleCards/artwork/cards.mjs';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  drawFront,
} from '../sampleCards/artwork/front.mjs';

export const PRIMARY_COLOR = '#1565D8';
export const DARK_PRIMARY_COLOR = '#74AEFF';

/** Returns the logo mark in one colour, centred on the origin, within a radius of 50. */
export function drawMark(color) {
  const card = 'x="-23" y="-32" width="46" height="64" rx="7"';
  return `
    <mask id="mark" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect ${card} fill="#999" transform="translate(-13 0) rotate(-16)"/>
      <g transform="translate(11 1) rotate(9)">
        <rect ${card} fill="#FFF" stroke="#000" stroke-width="8" paint-order="stroke"/>
        <path d="M0 15V-14M-11-3L0-14L11-3" fill="none" stroke="#000" stroke-width="6.5"
          stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${color}" mask="url(#mark)"/>`;
}

/** Returns the opaque app icon, centred on the origin, 120 units wide. */
export function drawAppIcon() {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#2B7DF0"/><stop offset="1" stop-color="#0F52B8"/>
    </linearGradient>
    <rect x="-60" y="-60" width="120" height="120" fill="url(#background)"/>
    ${drawMark('#FFF')}`;
}

function drawFannedCard(id, transform) {
  const card = cards.find(candidate => candidate.id === id);
  return `
    <g style="filter: drop-shadow(0 4px 5px rgb(0 0 0 / 0.25))">
      <g transform="${transform} translate(${-CARD_WIDTH / 2} ${
    -CARD_HEIGHT / 2
  })"
        clip-path="url(#corners)">${drawFront(card)}</g>
    </g>`;
}

/** Returns three fanned cards, 350 x 280 units. */
export function drawSignInIllustration() {
  return `
    <clipPath id="corners"><rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" rx="28"/></clipPath>
    ${drawFannedCard(
      'cole-brandt',
      'translate(102 150) rotate(-15) scale(0.19)',
    )}
    ${drawFannedCard(
      'jalen-okafor',
      'translate(248 150) rotate(15) scale(0.19)',
    )}
    ${drawFannedCard('mateo-vargas', 'translate(175 128) scale(0.226)')}`;
}
