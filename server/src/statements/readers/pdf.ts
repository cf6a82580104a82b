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

type CanvasImporter = Parameters<typeof createIsomorphicCanvasFactory>[0];
type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
type PdfPage = Awaited<ReturnType<PdfDocument["getPage"]>>;

/** A scanner application may stamp a few words on an otherwise textless page. */
const MAX_SCANNED_BOX_COUNT = 3;
const RENDER_SIZE_PIXELS = 2400;
const MAX_TEXT_SLOPE = 0.1;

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

async function readTextBoxes(page: PdfPage): Promise<TextBox[]> {
  const { Util } = await getResolvedPDFJS();
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) => {
    if (!("str" in item)) return [];
    // Private-use and control characters are icons, or glyphs that the font maps to no text.
    const text = item.str.replace(/[\s\p{Co}\p{Cc}]+/gu, " ").trim();
    const [scaleX, shearY, , scaleY, left, y] = Util.transform(viewport.transform, item.transform);
    // Slanted and vertical text is a watermark or a margin note.
    if (text === "" || Math.abs(shearY) > MAX_TEXT_SLOPE * Math.abs(scaleX)) return [];
    return { text, left, right: left + item.width, y, fontSize: Math.abs(scaleY) };
  });
}

async function hasImage(page: PdfPage): Promise<boolean> {
  const { OPS } = await getResolvedPDFJS();
  const imageOperators = [
    OPS.paintImageXObject,
    OPS.paintInlineImageXObject,
    OPS.paintImageMaskXObject,
  ];
  const { fnArray } = await page.getOperatorList();
  return fnArray.some((operator) => imageOperators.includes(operator));
}

async function readTextPages(pdf: PdfDocument): Promise<TextBox[][]> {
  assertWithinLimit("too_many_pages", pdf.numPages);
  const pages: TextBox[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readTextBoxes(await pdf.getPage(pageNumber)));
  }
  return pages;
}

/** Renders those of `pageIndexes` that hold an image; the others are blank. */
async function renderScannedPages(
  pdf: PdfDocument,
  pageIndexes: number[],
): Promise<Map<number, Uint8Array>> {
  const scannedPages: PdfPage[] = [];
  for (const pageIndex of pageIndexes) {
    const page = await pdf.getPage(pageIndex + 1);
    if (await hasImage(page)) scannedPages.push(page);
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
  pageIndexes: number[],
): Promise<Map<number, TextBox[]>> {
  if (pageIndexes.length === 0) return new Map();
  const CanvasFactory = await createIsomorphicCanvasFactory(importCanvas);
  const images = await withDocument(bytes, { password, CanvasFactory }, (pdf) =>
    renderScannedPages(pdf, pageIndexes),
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
  const textPages = await withDocument(bytes, { password, stopAtErrors: true }, readTextPages);
  const textlessIndexes = textPages.flatMap((boxes, index) =>
    boxes.length <= MAX_SCANNED_BOX_COUNT ? index : [],
  );
  const scannedPages = await recognizeScannedPages(bytes, password, textlessIndexes);
  const pages = textPages.map((boxes, index) => scannedPages.get(index) ?? boxes);
  return { fileType: "pdf", lines: convertPagesToLines(pages), isOcr: scannedPages.size > 0 };
}
