import sharp, { type Sharp } from "sharp";
import { assertWithinLimit } from "../limits.ts";
import { createCorruptFileError } from "../readers/readerError.ts";
import { getMedian } from "../statistics.ts";
import {
  estimateSkew,
  type GrayImage,
  hasTextLines,
  listInkPoints,
  SAMPLE_STEP_PIXELS,
} from "./skew.ts";

export interface UprightImage extends Pick<GrayImage, "width" | "height"> {
  png: Buffer;
  /** The median y of the ink, where text is most likely. */
  inkCenterY: number;
  /** The perspective that rotation leaves; see `Skew`. */
  slopeGradient: number;
}

const TARGET_PIXEL_COUNT = 6_000_000;
const MAX_UPSCALE = 2.5;
const BACKGROUND_WIDTH_PIXELS = 200;
/** Darker backgrounds are divided by this level, which keeps a table's grain from becoming ink. */
const MIN_BACKGROUND_LEVEL = 110;
const NOISE_CONTRAST = 0.1;
const INK_CONTRAST = 0.7;
const DENSE_INK_SHARE = 0.05;
/** Without sharpening, a slightly blurred photo loses its decimal commas. */
const SHARPEN_OPTIONS = { sigma: 2, m1: 1, m2: 1.5, y2: 30, y3: 30 };

// The cache would hold decoded photos in memory between imports.
sharp.cache(false);

function openPixels({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

async function readPixels(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: "truncated" });
    const { width, height } = (await image.metadata()).autoOrient;
    assertWithinLimit("image_too_large", width * height);
    const scale = Math.min(MAX_UPSCALE, Math.sqrt(TARGET_PIXEL_COUNT / (width * height)));
    return await readPixels(
      image
        .flatten({ background: "white" })
        .resize(Math.ceil(width * scale))
        .sharpen(SHARPEN_OPTIONS),
    );
  } catch (error) {
    throw createCorruptFileError("image", error);
  }
}

/** Tells a dark-mode screenshot: its text is lighter than the background around it. */
function hasLightText(pixels: Uint8Array, background: Uint8Array): boolean {
  let skewness = 0;
  for (let index = 0; index < pixels.length; index += 5) {
    skewness += ((pixels[index] ?? 0) - (background[index] ?? 0)) ** 3;
  }
  return skewness > 0;
}

/** Decodes a photo to dark text on white, dividing shadows out (flat-field correction). */
export async function loadFlatImage(bytes: Uint8Array): Promise<GrayImage> {
  const image = await decodeImage(bytes);
  const { width, height } = image;
  // A median removes the text but, unlike a blur, keeps the edges of the page and of shadows.
  const thumbnail = await readPixels(
    openPixels(image).resize(Math.min(width, BACKGROUND_WIDTH_PIXELS)),
  );
  const smoothed = await readPixels(
    openPixels(thumbnail).median(Math.min(9, thumbnail.width, thumbnail.height)),
  );
  const { pixels: background } = await readPixels(
    openPixels(smoothed).resize(width, height, { fit: "fill", kernel: "linear" }),
  );
  const isInverted = hasLightText(image.pixels, background);
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const level = background[index] ?? 0;
    const difference = level - (image.pixels[index] ?? 0);
    const contrast =
      (isInverted ? -difference : difference) /
      Math.max(isInverted ? 255 - level : level, MIN_BACKGROUND_LEVEL);
    pixels[index] = (255 * (INK_CONTRAST - contrast)) / (INK_CONTRAST - NOISE_CONTRAST);
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}

/** Turns `image` by a multiple of 90 degrees, then levels its lines. Returns null if it is no text. */
export async function deskewImage(
  image: GrayImage,
  rotationDegrees: number,
): Promise<UprightImage | null> {
  const turned = await readPixels(openPixels(image).rotate(rotationDegrees));
  const points = listInkPoints(turned);
  const inkShare = (points.length * SAMPLE_STEP_PIXELS) / turned.pixels.length;
  const skew = estimateSkew(points);
  // OCR of a dense texture, such as gravel or foliage, takes minutes and finds nothing.
  if (inkShare === 0 || (inkShare > DENSE_INK_SHARE && !hasTextLines(points, skew))) return null;
  const { slope, slopeGradient } = skew;
  const { data, info } = await openPixels(turned)
    .rotate((-Math.atan(slope) * 180) / Math.PI, { background: "white" })
    .toColourspace("b-w")
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });
  const inkCenterY = info.height / 2 + getMedian(points.map(({ x, y }) => y - x * slope));
  return { png: data, width: info.width, height: info.height, inkCenterY, slopeGradient };
}
