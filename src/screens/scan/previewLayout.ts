import type {LayoutRectangle} from 'react-native';

import {CARD_ASPECT_RATIO} from '../../theme';

const PHOTO_ASPECT_RATIO = 3 / 4;
const MIN_VERTICAL_MARGIN = 18;
const MIN_SIDE_MARGIN = 56;

export interface PreviewLayout {
  /** The camera view, in screen coordinates. */
  preview: LayoutRectangle;
  /** The card guide, in screen coordinates. */
  guide: LayoutRectangle;
  guideInPreview: LayoutRectangle;
}

function centerInArea(area: LayoutRectangle, width: number, height: number) {
  const x = area.x + (area.width - width) / 2;
  return {x, y: area.y + (area.height - height) / 2, width, height};
}

/**
 * Centres the guide and the preview on `area`, the space between the controls.
 * The preview has the photo's aspect ratio. A full-screen preview hides the
 * photo's sides, so a card that fills the guide would be small in the photo.
 * Returns undefined when `area` has no room, as on a hidden screen.
 */
export function getPreviewLayout(
  area: LayoutRectangle,
): PreviewLayout | undefined {
  const guideHeight = Math.min(
    area.height - 2 * MIN_VERTICAL_MARGIN,
    (area.width - 2 * MIN_SIDE_MARGIN) / CARD_ASPECT_RATIO,
  );
  if (guideHeight <= 0) {
    return undefined;
  }
  const guide = centerInArea(
    area,
    guideHeight * CARD_ASPECT_RATIO,
    guideHeight,
  );
  const preview = centerInArea(
    area,
    area.width,
    area.width / PHOTO_ASPECT_RATIO,
  );
  return {
    preview,
    guide,
    guideInPreview: {...guide, x: guide.x - preview.x, y: guide.y - preview.y},
  };
}

export function toPositionStyle({x, y, width, height}: LayoutRectangle) {
  return {position: 'absolute', left: x, top: y, width, height} as const;
}
