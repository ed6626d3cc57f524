import {SPORTS} from './sports.mjs';

export const CARD_WIDTH = 750;
export const CARD_HEIGHT = 1050;

const RAY_COUNT = 18;
const BASE_BORDER_COLORS = ['#FAFAF7', '#FAFAF7'];
const PARALLEL_BORDER_COLORS = {
  Silver: ['#EEF0F4', '#B4BAC8', '#E9DDF0', '#A9B2BE', '#D5EBE4', '#B9BDCB'],
  Gold: ['#F7E08A', '#C8961E', '#FBEBA8', '#B98514', '#EFCB5A', '#C8961E'],
};

function drawBorder({id, parallel}) {
  const colors = PARALLEL_BORDER_COLORS[parallel] ?? BASE_BORDER_COLORS;
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="border-${id}" x2="1" y2="1">${stops.join(
    '',
  )}</linearGradient>
    <rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" fill="url(#border-${id})"/>`;
}

function drawSunburst({primaryColor}) {
  const rays = Array.from(
    {length: RAY_COUNT},
    (_, index) =>
      `<path d="M0 0L-70-800H70Z" transform="rotate(${
        (index * 360) / RAY_COUNT
      })"/>`,
  );
  return `
    <svg x="36" y="36" width="678" height="790">
      <rect width="678" height="790" fill="${primaryColor}"/>
      <g transform="translate(339 440)" fill="#FFF" opacity="0.1">${rays.join(
        '',
      )}</g>
    </svg>`;
}

function drawJersey({sport, jerseyNumber, primaryColor, accentColor}) {
  return `
    <g stroke="${accentColor}" stroke-linejoin="round">
      <path d="${SPORTS[sport].jerseyPath}" fill="#FFF" stroke-width="16"/>
      <text x="375" y="620" text-anchor="middle" font-size="220" font-weight="700"
        fill="${primaryColor}" stroke-width="12" paint-order="stroke">${jerseyNumber}</text>
    </g>`;
}

function drawEmblem({sport, primaryColor, accentColor}) {
  return `
    <g transform="translate(646 104)">
      <circle r="32" fill="${accentColor}"/>
      <path d="${SPORTS[sport].emblem}" fill="none" stroke="${primaryColor}"
        stroke-width="4" stroke-linejoin="round"/>
    </g>`;
}

function drawRookieBadge({accentColor}) {
  return `
    <path d="M72 704H156V764L114 794L72 764Z" fill="#0B0F19" stroke="${accentColor}" stroke-width="4"/>
    <text x="114" y="756" text-anchor="middle" font-size="42" font-weight="900" fill="#FFF">RC</text>`;
}

function drawSerialNumber({serialNumber, printRun}) {
  return `
    <rect x="556" y="738" width="134" height="56" rx="8" fill="#0B0F19"/>
    <text x="623" y="779" text-anchor="middle" font-size="38" font-weight="700"
      fill="#F7E08A">${serialNumber}/${printRun}</text>`;
}

function drawNamePlate({player, team, accentColor}) {
  const fontSize = Math.min(66, Math.floor(950 / player.length));
  return `
    <rect x="36" y="826" width="678" height="188" fill="#0B0F19"/>
    <rect x="36" y="818" width="678" height="14" fill="${accentColor}"/>
    <text x="72" y="922" font-size="${fontSize}" font-weight="900" fill="#FFF">${player.toUpperCase()}</text>
    <text x="72" y="974" font-size="32" font-weight="500" letter-spacing="3"
      fill="${accentColor}">${team.toUpperCase()}</text>`;
}

/** Returns the SVG elements of a card's front, in CARD_WIDTH x CARD_HEIGHT units. */
export function drawFront(card) {
  return `
    ${drawBorder(card)}
    ${drawSunburst(card)}
    ${drawJersey(card)}
    ${drawEmblem(card)}
    <text x="72" y="122" font-size="50" font-weight="900" font-style="italic"
      fill="#FFF">${card.set.toUpperCase()}</text>
    ${card.isRookie ? drawRookieBadge(card) : ''}
    ${card.printRun ? drawSerialNumber(card) : ''}
    ${drawNamePlate(card)}`;
}
