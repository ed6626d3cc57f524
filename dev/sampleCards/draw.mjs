// Redraws the sample card images: node dev/sampleCards/draw.mjs
import {fileURLToPath} from 'node:url';
import {drawBack} from './artwork/back.mjs';
import {cards} from './artwork/cards.mjs';
import {CARD_HEIGHT, CARD_WIDTH, drawFront} from './artwork/front.mjs';
import {renderImages} from './artwork/renderImages.mjs';

function describeImage(fileName, elements) {
  return {
    path: fileURLToPath(new URL(fileName, import.meta.url)),
    elements,
    viewBox: `0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`,
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    screenshotOptions: {quality: 76},
  };
}

await renderImages(
  cards.flatMap(card => [
    describeImage(`${card.id}_front.jpg`, drawFront(card)),
    describeImage(`${card.id}_back.jpg`, drawBack(card)),
  ]),
);
