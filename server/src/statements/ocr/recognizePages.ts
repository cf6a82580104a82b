import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";
import type { TextBox } from "../page/textBoxes.ts";
import { getMedian } from "../statistics.ts";
import { deskewImage, loadFlatImage, type UprightImage } from "./prepareImage.ts";
import { convertWordsToBoxes, listWords } from "./words.ts";

const ROTATIONS_DEGREES = [0, 90, 270, 180];
const PROBE_HEIGHT_PIXELS = 260;
const MIN_PROBE_CONFIDENCE = 70;

async function startWorker(): Promise<Worker> {
  const packagePath = createRequire(import.meta.url).resolve("@tesseract.js-data/por");
  const worker = await createWorker("por", OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    user_defined_dpi: "300",
    tessedit_do_invert: "0",
    debug_file: "/dev/null",
  });
  return worker;
}

/** Reads one strip, which rules out a wrong rotation or a photo without text at little cost. */
async function isLegible(
  worker: Worker,
  { png, width, height, inkCenterY }: UprightImage,
): Promise<boolean> {
  const top = Math.max(0, Math.round(inkCenterY - PROBE_HEIGHT_PIXELS / 2));
  const strip = await sharp(png)
    .extract({ left: 0, top, width, height: Math.min(PROBE_HEIGHT_PIXELS, height - top) })
    .toBuffer();
  const { data } = await worker.recognize(strip, {}, { blocks: true, text: false });
  const confidences = listWords(data)
    .filter(({ text }) => text.length > 3)
    .map((word) => word.confidence);
  return getMedian(confidences) >= MIN_PROBE_CONFIDENCE;
}

async function recognizePage(workerStart: Promise<Worker>, bytes: Uint8Array): Promise<TextBox[]> {
  const [worker, flatImage] = await Promise.all([workerStart, loadFlatImage(bytes)]);
  for (const rotationDegrees of ROTATIONS_DEGREES) {
    const image = await deskewImage(flatImage, rotationDegrees);
    if (!image) break;
    if (!(await isLegible(worker, image))) continue;
    const { data } = await worker.recognize(image.png, {}, { blocks: true, text: false });
    return convertWordsToBoxes(data, image);
  }
  return [];
}

/** Runs local OCR on each image. A page without legible text yields no boxes. */
export async function recognizePages(images: Uint8Array[]): Promise<TextBox[][]> {
  const workerStart = startWorker();
  try {
    const pages: TextBox[][] = [];
    for (const image of images) pages.push(await recognizePage(workerStart, image));
    return pages;
  } finally {
    await (await workerStart).terminate();
  }
}
