import {CARD_HEIGHT, CARD_WIDTH} from './front.mjs';
import {SPORTS} from './sports.mjs';

const ROW_HEIGHT = 46;

function drawHeader({
  cardNumber,
  player,
  team,
  position,
  primaryColor,
  accentColor,
}) {
  return `
    <rect x="36" y="36" width="678" height="234" fill="${primaryColor}"/>
    <rect x="36" y="270" width="678" height="10" fill="${accentColor}"/>
    <rect x="536" y="56" width="158" height="62" rx="8" fill="#FFF"/>
    <text x="615" y="101" text-anchor="middle" font-size="38" font-weight="700">No. ${cardNumber}</text>
    <g fill="#FFF">
      <text x="64" y="100" font-size="36" font-weight="900" font-style="italic">APEX</text>
      <text x="64" y="192" font-size="56" font-weight="900">${player.toUpperCase()}</text>
      <text x="64" y="240" font-size="28" font-weight="500">${team} • ${position}</text>
    </g>`;
}

function drawTableRow([label, ...values], rowIndex, {fill, color, weight}) {
  const cells = values.map(
    (value, columnIndex) =>
      `<text x="${
        270 + columnIndex * 100
      }" y="32" text-anchor="end">${value}</text>`,
  );
  return `
    <g transform="translate(0 ${
      rowIndex * ROW_HEIGHT
    })" font-size="25" font-weight="${weight}" fill="${color}">
      <rect x="64" width="622" height="${ROW_HEIGHT}" fill="${fill}"/>
      <text x="80" y="32">${label}</text>${cells.join('')}
    </g>`;
}

/** Returns one row for each season before the card's year: [season, ...values]. */
function getSeasonRows({sport, year, isRookie, jerseyNumber}) {
  const seasonCount = isRookie ? 3 : 5;
  return Array.from({length: seasonCount}, (_, index) => {
    const form =
      (index + ((jerseyNumber * (index + 3)) % 13) / 13) / seasonCount;
    const values = Object.values(SPORTS[sport].getStatistics(form));
    return [year - seasonCount + index, ...values.map(Math.round)];
  });
}

function drawStatistics(card) {
  const columnNames = Object.keys(SPORTS[card.sport].getStatistics(0));
  const seasonRows = getSeasonRows(card);
  const totals = columnNames.map((_, index) =>
    seasonRows.reduce((sum, row) => sum + row[index + 1], 0),
  );
  const rows = [
    drawTableRow(['YEAR', ...columnNames], 0, {
      fill: card.primaryColor,
      color: '#FFF',
      weight: 700,
    }),
    ...seasonRows.map((row, index) =>
      drawTableRow(row, index + 1, {
        fill: index % 2 ? '#ECEBE4' : '#FFF',
        color: '#14181F',
        weight: 400,
      }),
    ),
    drawTableRow(['TOTAL', ...totals], seasonRows.length + 1, {
      fill: '#DDDCD3',
      color: '#14181F',
      weight: 700,
    }),
  ];
  return `
    <text x="64" y="500" font-size="24" font-weight="700" fill="${
      card.primaryColor
    }">
      ${card.isRookie ? 'AMATEUR' : 'CAREER'} RECORD
    </text>
    <g transform="translate(0 516)">${rows.join('')}</g>`;
}

function drawFooter({year, set, sport, primaryColor}) {
  return `
    <rect x="64" y="900" width="622" height="3" fill="${primaryColor}"/>
    <text x="64" y="948" font-size="28" font-weight="700">${`${year} ${set} ${sport}`.toUpperCase()}</text>
    <text x="64" y="988" font-size="21">© ${year} Apex Trading Cards, Inc. All rights reserved.</text>`;
}

/** Returns the SVG elements of a card's back, in CARD_WIDTH x CARD_HEIGHT units. */
export function drawBack(card) {
  return `
    <rect width="${CARD_WIDTH}" height="${CARD_HEIGHT}" fill="#F7F6F0"/>
    ${drawHeader(card)}
    <foreignObject x="64" y="316" width="622" height="150">
      <div style="font-size: 26px; line-height: 36px">${card.biography}</div>
    </foreignObject>
    ${drawStatistics(card)}
    ${drawFooter(card)}`;
}
