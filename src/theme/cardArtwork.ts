import type {GameId} from '../services/generatedApi';
import {hashText} from '../utils/text';
import {gameColors} from './colors';
import {rotateHue} from './rotateHue';

/** The generated face is drawn in a coordinate space of 63 by 88 units. */
export const cardFace = {
  width: 63,
  height: 88,
  radius: 4,
  inset: 4,
  artRadius: 2.5,
  captionedArtHeight: 58,
  glyphSize: 22,
  captionInset: 5.5,
  nameSize: 6,
  codeSize: 4.4,
  /** In points. A narrower face has no caption. */
  minCaptionWidth: 84,
};

const RAY_COUNT = 14;
const RIDGE_SEGMENT_COUNT = 6;
const MIN_HUE_SHIFT = -17;
const MAX_HUE_SHIFT = 12;

type RandomRange = (min: number, max: number) => number;

/** A Lehmer generator: the same `seed` always gives the same sequence. */
function createRandomRange(seed: string): RandomRange {
  let state = hashText(seed);
  return (min, max) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + (state / 2_147_483_647) * (max - min);
  };
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function createRaysPath(centerY: number, rotation: number): string {
  const centerX = cardFace.width / 2;
  const step = Math.PI / RAY_COUNT;
  const formatTip = (angle: number) =>
    formatPoint(
      centerX + Math.cos(angle) * cardFace.height,
      centerY + Math.sin(angle) * cardFace.height,
    );

  return Array.from({length: RAY_COUNT}, (_, index) => {
    const angle = rotation + index * 2 * step;
    return `M${formatPoint(centerX, centerY)}L${formatTip(angle)}L${formatTip(angle + step * 0.8)}Z`;
  }).join('');
}

function createRidgePath(baseY: number, pickRandom: RandomRange): string {
  const points = Array.from({length: RIDGE_SEGMENT_COUNT + 1}, (_, index) =>
    formatPoint(
      (index * cardFace.width) / RIDGE_SEGMENT_COUNT,
      baseY + pickRandom(-4, 4),
    ),
  );
  return `M0 ${cardFace.height}L${points.join('L')}V${cardFace.height}Z`;
}

/** Returns the colours and shapes of a generated face. They depend only on the arguments. */
export function createCardArtwork(
  gameId: GameId,
  name: string,
  hasCaption: boolean,
) {
  const pickRandom = createRandomRange(name);
  const hueShift = pickRandom(MIN_HUE_SHIFT, MAX_HUE_SHIFT);
  const artHeight = hasCaption
    ? cardFace.captionedArtHeight
    : cardFace.height - 2 * cardFace.inset;
  const centerY = cardFace.inset + artHeight * 0.45;

  return {
    artHeight,
    centerY,
    lightColor: rotateHue(gameColors[gameId].light, hueShift),
    darkColor: rotateHue(gameColors[gameId].dark, hueShift),
    sun: {
      cx: pickRandom(19, 44),
      cy: centerY - pickRandom(2, 11),
      r: pickRandom(8, 12),
    },
    raysPath: createRaysPath(centerY, pickRandom(0, Math.PI)),
    farRidgePath: createRidgePath(cardFace.inset + artHeight * 0.7, pickRandom),
    nearRidgePath: createRidgePath(
      cardFace.inset + artHeight * 0.85,
      pickRandom,
    ),
  };
}

export type CardArtwork = ReturnType<typeof createCardArtwork>;
