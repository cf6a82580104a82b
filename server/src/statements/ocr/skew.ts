import { findMaxBy } from "../statistics.ts";

/** One byte for each pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A position relative to the image's centre. */
export interface Point {
  x: number;
  y: number;
}

export interface Skew {
  /** Slope of the text lines at the image's centre. */
  slope: number;
  /** Change of that slope for each pixel downwards, which perspective causes. */
  slopeGradient: number;
}

export const SAMPLE_STEP_PIXELS = 7;
const INK_THRESHOLD = 140;
const BIN_HEIGHT_PIXELS = 2;
const BIN_COUNT = 4096;
const WRONG_SLOPE_OFFSET = 0.06;
const MIN_SHARPNESS_RATIO = 1.06;

export function listInkPoints({ pixels, width, height }: GrayImage): Point[] {
  const points: Point[] = [];
  for (let y = 0; y < height; y++) {
    // Staggered, so that the sampling grid has no horizontal lines of its own.
    for (let x = (y * 3) % SAMPLE_STEP_PIXELS; x < width; x += SAMPLE_STEP_PIXELS) {
      if ((pixels[y * width + x] ?? 255) < INK_THRESHOLD)
        points.push({ x: x - width / 2, y: y - height / 2 });
    }
  }
  return points;
}

/** Projects the ink along `skew`; the profile is sharpest when that follows the text lines. */
function measureSharpness(points: Point[], { slope, slopeGradient }: Skew): number {
  const bins = new Float64Array(BIN_COUNT);
  for (const { x, y } of points) {
    const index = Math.floor(
      (y - x * (slope + slopeGradient * y)) / BIN_HEIGHT_PIXELS + BIN_COUNT / 2,
    );
    bins[index] = (bins[index] ?? 0) + 1;
  }
  return bins.reduce((sum, count) => sum + count * count, 0);
}

/** Returns 0, step, -step, 2 * step and so on, so that a tie keeps the smallest correction. */
function listOffsets(step: number, stepCount: number): number[] {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => Math.ceil(index / 2) * step * (index % 2 ? 1 : -1),
  );
}

/** Searches slopes of up to about 13 degrees, then refines slope and perspective in turn. */
export function estimateSkew(points: Point[]): Skew {
  const searches: [keyof Skew, number[]][] = [
    ["slope", listOffsets(0.008, 30)],
    ["slopeGradient", listOffsets(5e-6, 12)],
    ["slope", listOffsets(0.002, 8)],
    ["slopeGradient", listOffsets(2e-6, 8)],
    ["slope", listOffsets(0.001, 4)],
  ];
  let skew: Skew = { slope: 0, slopeGradient: 0 };
  for (const [field, offsets] of searches) {
    const candidates = offsets.map((offset) => ({ ...skew, [field]: skew[field] + offset }));
    skew = findMaxBy(candidates, (candidate) => measureSharpness(points, candidate)) ?? skew;
  }
  return skew;
}

/** Text blurs the profile when it is projected at a wrong slope; a texture looks the same. */
export function hasTextLines(points: Point[], skew: Skew): boolean {
  const wrongSkew = { ...skew, slope: skew.slope + WRONG_SLOPE_OFFSET };
  return measureSharpness(points, skew) > MIN_SHARPNESS_RATIO * measureSharpness(points, wrongSkew);
}
