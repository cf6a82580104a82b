import {
  getDocumentProxy,
  getResolvedPDFJS,
  renderPageAsImage,
  createIsomorphicCanvasFactory,
} from "unpdf";
import { assertWithinLimit, LIMITS } from "../limits.ts";
import { convertPagesToLines } from "../page/pageLines.ts";
import type { TextBox } from "../page/textBoxes.ts";
import type { SourceDocument } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import { createCorruptFileError } from "./readerError.ts";
import { isScrambled, listTextlessIndexes, type TextLayer } from "./textLayer.ts";

type CanvasImporter = Parameters<typeof createIsomorphicCanvasFactory>[0];
type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument["getPage"]>>;

/** Text converted to outlines takes a path for each glyph or line. */
const MIN_OUTLINE_PATH_COUNT = 20;
const RENDER_SIZE_PIXELS = 2400;
const MAX_TEXT_SLOPE = 0.1;

// PDF.js trims its font buffers with this method, which Node 20 lacks. Without it, drawing a page
// stops at its first text.
if (!("transferToFixedLength" in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, "transferToFixedLength", {
    value(this: ArrayBuffer, byteLength: number) {
      return this.slice(0, byteLength);
    },
  });
}

const importCanvas: CanvasImporter = () => import("@napi-rs/canvas");

/** Opens the document for the duration of `readPages`, and translates the library's errors. */
async function withDocument<Result>(
  bytes: Uint8Array,
  options: Parameters<typeof getDocumentProxy>[1],
  readPages: (pdf: PdfDocument) => Promise<Result>,
): Promise<Result> {
  let pdf: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it receives, so it gets a copy.
    pdf = await getDocumentProxy(new Uint8Array(bytes), {
      ...options,
      isEvalSupported: false,
      maxImageSize: LIMITS.image_too_large,
      verbosity: 0,
    });
    return await readPages(pdf);
  } catch (error) {
    if (!(error instanceof Error) || error.name !== "PasswordException")
      throw createCorruptFileError("PDF", error);
    throw new StatementError(
      options?.password ? "password_incorrect" : "password_required",
      error.message,
    );
  } finally {
    await pdf?.destroy();
  }
}

async function readTextLayer(page: PdfPage): Promise<TextLayer> {
  const { Util } = await getResolvedPDFJS();
  const viewport = page.getViewport({ scale: 1 });
  const items = (await page.getTextContent()).items.filter((item) => "str" in item);
  const boxes = items.flatMap((item) => {
    // Private-use and control characters are icons, or glyphs that the font maps to no text.
    const text = item.str.replace(/[\s\p{Co}\p{Cc}]+/gu, " ").trim();
    const [scaleX, shearY, , scaleY, left, y] = Util.transform(viewport.transform, item.transform);
    // Slanted and vertical text is a watermark or a margin note.
    if (text === "" || Math.abs(shearY) > MAX_TEXT_SLOPE * Math.abs(scaleX)) return [];
    return { text, left, right: left + item.width, y, fontSize: Math.abs(scaleY) };
  });
  return { boxes, rawText: items.map((item) => item.str).join(" ") };
}

async function hasImageOrOutlines(page: PdfPage): Promise<boolean> {
  const { OPS } = await getResolvedPDFJS();
  const imageOperators = [
    OPS.paintImageXObject,
    OPS.paintInlineImageXObject,
    OPS.paintImageMaskXObject,
  ];
  const { fnArray } = await page.getOperatorList();
  return (
    fnArray.some((operator) => imageOperators.includes(operator)) ||
    fnArray.filter((operator) => operator === OPS.constructPath).length >= MIN_OUTLINE_PATH_COUNT
  );
}

async function readTextLayers(pdf: PdfDocument): Promise<TextLayer[]> {
  assertWithinLimit("too_many_pages", pdf.numPages);
  const layers: TextLayer[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    layers.push(await readTextLayer(await pdf.getPage(pageNumber)));
  }
  return layers;
}

/** Renders the scrambled pages, and the textless ones that are not blank. */
async function renderScannedPages(
  pdf: PdfDocument,
  scrambledIndexes: number[],
  textlessIndexes: number[],
): Promise<Map<number, Uint8Array>> {
  const scannedPages: PdfPage[] = [];
  for (const pageIndex of new Set([...scrambledIndexes, ...textlessIndexes])) {
    const page = await pdf.getPage(pageIndex + 1);
    if (scrambledIndexes.includes(pageIndex) || (await hasImageOrOutlines(page)))
      scannedPages.push(page);
    page.cleanup();
    assertWithinLimit("too_many_scanned_pages", scannedPages.length);
  }
  const images = new Map<number, Uint8Array>();
  for (const page of scannedPages) {
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = RENDER_SIZE_PIXELS / Math.max(width, height);
    const image = await renderPageAsImage(pdf, page.pageNumber, {
      scale,
      canvasImport: importCanvas,
    });
    images.set(page.pageNumber - 1, new Uint8Array(image));
    page.cleanup();
  }
  return images;
}

/** Returns the recognized words of each scanned page, by page index. */
async function recognizeScannedPages(
  bytes: Uint8Array,
  password: string | undefined,
  layers: TextLayer[],
): Promise<Map<number, TextBox[]>> {
  const scrambledIndexes = layers.flatMap((layer, index) => (isScrambled(layer) ? index : []));
  const textlessIndexes = listTextlessIndexes(layers);
  if (scrambledIndexes.length + textlessIndexes.length === 0) return new Map();
  const CanvasFactory = await createIsomorphicCanvasFactory(importCanvas);
  const images = await withDocument(bytes, { password, CanvasFactory }, (pdf) =>
    renderScannedPages(pdf, scrambledIndexes, textlessIndexes),
  );
  if (images.size === 0) return new Map();
  const { recognizePages } = await import("../ocr/recognizePages.ts");
  const pages = await recognizePages([...images.values()]);
  return new Map([...images.keys()].map((pageIndex, index) => [pageIndex, pages[index] ?? []]));
}

export async function readPdf(
  bytes: Uint8Array,
  password: string | undefined,
): Promise<SourceDocument> {
  const layers = await withDocument(bytes, { password, stopAtErrors: true }, readTextLayers);
  const scannedPages = await recognizeScannedPages(bytes, password, layers);
  const pages = layers.map(({ boxes }, index) => scannedPages.get(index) ?? boxes);
  return { fileType: "pdf", lines: convertPagesToLines(pages), isOcr: scannedPages.size > 0 };
}
