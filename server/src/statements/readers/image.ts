import { recognizePages } from "../ocr/recognizePages.ts";
import { convertPagesToLines } from "../page/pageLines.ts";
import type { SourceDocument } from "../sourceDocument.ts";

export async function readImage(bytes: Uint8Array): Promise<SourceDocument> {
  return {
    fileType: "image",
    lines: convertPagesToLines(await recognizePages([bytes])),
    isOcr: true,
  };
}
