import type { DamageType } from '@prepline/domain';
import { encodePng } from './encodePng';

const WIDTH = 640;
const HEIGHT = 480;
const GREY_PAINT = [128, 134, 144];
const PAINTS: Record<string, number[]> = {
  black: [44, 48, 58],
  blue: [30, 80, 170],
  green: [30, 105, 75],
  red: [175, 30, 38],
};

/** 1 at a distance of 0, fading to nothing at about twice `radius`. */
function getFalloff(distance: number, radius: number): number {
  return Math.exp(-((distance / radius) ** 2));
}

// Each function below returns light at a point of the unit square: positive is a highlight, negative a shadow.

function getPanelLight(x: number, y: number): number {
  const creaseOffset = y - 0.24 - 0.06 * x;
  const skyReflection = 0.3 * getFalloff(creaseOffset + 0.12, 0.13) + 0.35 * getFalloff(creaseOffset, 0.008);
  const creaseShadow = 0.3 * getFalloff(creaseOffset - 0.05, 0.04);
  const doorGap = 1.2 * getFalloff(x - 0.88 + 0.14 * y * y, 0.005);
  return skyReflection - creaseShadow - doorGap - 0.45 * y * y;
}

function getDentLight(x: number, y: number): number {
  return 9 * (y - 0.56 + 0.3 * (x - 0.46)) * getFalloff(Math.hypot(x - 0.46, y - 0.56), 0.13);
}

function getScratchLight(x: number, y: number): number {
  const getStroke = (index: number) =>
    getFalloff(y - 0.76 + (0.5 - 0.05 * index) * x - 0.16 * x * x - 0.012 * index, 0.005 - 0.001 * index) *
    getFalloff(x - 0.45, 0.24 - 0.05 * index) *
    (1.1 + 0.3 * Math.sin(x * (90 + 47 * index)));
  return getStroke(0) + getStroke(1) + getStroke(2);
}

/** A close-up of a dented or scratched panel, as a PNG. */
export function drawDamagePhoto(colour: string | null, damageType: DamageType | null): Buffer {
  const paint = PAINTS[colour?.toLowerCase() ?? ''] ?? GREY_PAINT;
  const getDamageLight = damageType === 'dent' ? getDentLight : getScratchLight;
  return encodePng(WIDTH, HEIGHT, (column, row) => {
    const light = getPanelLight(column / WIDTH, row / HEIGHT) + getDamageLight(column / WIDTH, row / HEIGHT);
    return paint.map((channel) => channel + light * (light > 0 ? 255 - channel : channel));
  });
}
