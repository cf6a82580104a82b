import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import sharp from "sharp";
import { createWorker, OEM, PSM, type Word, type Worker } from "tesseract.js";
import type { TextBox } from "../page/textBoxes.ts";
import { getShare } from "../statistics.ts";
import { deskewImage, loadFlatImage, type UprightImage } from "./prepareImage.ts";
import { convertWordsToBoxes } from "./words.ts";

const ROTATIONS_DEGREES = [0, 90, 270, 180];
const PROBE_HEIGHT_PIXELS = 260;
const MIN_WORD_CONFIDENCE = 65;
const MAX_PROBE_ILLEGIBLE_SHARE = 0.5;
const MAX_BLOCK_ILLEGIBLE_SHARE = 0.25;

async function startWorker(): Promise<Worker> {
  const packagePath = createRequire(import.meta.url).resolve("@tesseract.js-data/por");
  const worker = await createWorker("por", OEM.LSTM_ONLY, {
    langPath: join(dirname(packagePath), "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({
    user_defined_dpi: "300",
    tessedit_do_invert: "0",
    debug_file: "/dev/null",
  });
  return worker;
}

async function recognizeWords(worker: Worker, png: Buffer, mode: PSM): Promise<Word[]> {
  await worker.setParameters({ tessedit_pageseg_mode: mode });
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);
}

function getIllegibleShare(words: Word[]): number {
  return getShare(
    words.filter(({ text }) => text.length > 3),
    ({ confidence }) => confidence < MIN_WORD_CONFIDENCE,
  );
}

/** Block mode keeps lone signs and D/C marks, but garbles rows whose cells overlap vertically. */
async function recognizeTable(worker: Worker, png: Buffer): Promise<Word[]> {
  const blockWords = await recognizeWords(worker, png, PSM.SINGLE_BLOCK);
  if (getIllegibleShare(blockWords) <= MAX_BLOCK_ILLEGIBLE_SHARE) return blockWords;
  const sparseWords = await recognizeWords(worker, png, PSM.SPARSE_TEXT);
  return getIllegibleShare(sparseWords) < getIllegibleShare(blockWords) ? sparseWords : blockWords;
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
  const words = await recognizeWords(worker, strip, PSM.SPARSE_TEXT);
  return (
    words.some(({ text }) => text.length > 3) &&
    getIllegibleShare(words) < MAX_PROBE_ILLEGIBLE_SHARE
  );
}

async function recognizePage(workerStart: Promise<Worker>, bytes: Uint8Array): Promise<TextBox[]> {
  const [worker, flatImage] = await Promise.all([workerStart, loadFlatImage(bytes)]);
  for (const rotationDegrees of ROTATIONS_DEGREES) {
    const image = await deskewImage(flatImage, rotationDegrees);
    if (!image || !(await isLegible(worker, image))) continue;
    return convertWordsToBoxes(await recognizeTable(worker, image.png), image);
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
