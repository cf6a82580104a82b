import { normalizeText } from "../../utils/text.ts";
import { hasAmount, joinText } from "../sourceDocument.ts";
import { getShare } from "../statistics.ts";
import { isHeading } from "../vocabulary.ts";
import {
  isTransactionLine,
  joinDescription,
  measureGap,
  MIN_HEADING_GAP,
  type PositionedLine,
} from "./positionedLines.ts";
import { isAligned } from "./textBoxes.ts";

interface Attachment {
  fragment: PositionedLine;
  owner: PositionedLine;
}

/** In font sizes. */
const MAX_LINE_GAP = 2.4;
/** Between two lines above a row; the upper one may be a title. */
const MAX_UPWARD_LINE_GAP = 1.7;
/** Among gaps this similar the last one separates two rows, because text wraps downwards. */
const SIMILAR_GAP_RATIO = 0.87;
const CATEGORY_SOURCE =
  "alimentacao|restaurantes?|supermercados?|saude|transportes?|veiculos|vestuario|educacao|servicos" +
  "|outros|diversos|lazer|hobby|moradia|casa|viage(m|ns)|eletronicos|turismo";
const CATEGORY_CAPTION = new RegExp(`^(${CATEGORY_SOURCE})\\b`);
const GROUP_HEADING = new RegExp(
  `^(${CATEGORY_SOURCE}|pagamentos(/creditos)?|(compras|outros|debitos) \\w+)$`,
);

/** No heading stands less than a line from a transaction, so such text is part of its name. */
function overlapsRow(item: PositionedLine, other: PositionedLine | undefined): boolean {
  return (
    other !== undefined &&
    isTransactionLine(other.line) &&
    measureGap(item, other) < MIN_HEADING_GAP &&
    item.row[0].left > other.row[0].left
  );
}

/** Text with no amount of its own. A second date or a balance counts only right under its row. */
function isFragment(item: PositionedLine, index: number, lines: PositionedLine[]): boolean {
  const { line } = item;
  const upper = lines[index - 1];
  if (line.kind !== "data" || hasAmount(line)) return false;
  if (!line.date && !line.balance)
    return (
      !isHeading(line.text) || [upper, lines[index + 1]].some((other) => overlapsRow(item, other))
    );
  if (!upper || !isTransactionLine(upper.line) || isHeading(line.description)) return false;
  const isComplementary = line.date ? upper.line.date !== "" && !line.balance : !upper.line.balance;
  return isComplementary && measureGap(upper, item) < (line.date ? MIN_HEADING_GAP : MAX_LINE_GAP);
}

/** A dated line with no amount owns fragments too: its amount may follow on a lower line. */
function canOwnFragments({ line }: PositionedLine): boolean {
  return (
    isTransactionLine(line) ||
    Boolean(line.date && line.description && !isHeading(line.description))
  );
}

/** Takes the leading `fragments` that continue the description of `owner`, nearest first. */
function takeAdjacent(
  owner: PositionedLine | undefined,
  fragments: PositionedLine[],
): Attachment[] {
  if (!owner || !canOwnFragments(owner)) return [];
  const endIndex = fragments.findIndex((fragment, index) => {
    const cell = fragment.descriptionCells[0];
    const isInDescriptionColumn =
      !cell ||
      owner.descriptionCells.length === 0 ||
      cell.left > (owner.dateCell?.right ?? Infinity) ||
      owner.descriptionCells.some(
        ({ left }) => cell.left > left || isAligned(left, cell.left, cell.fontSize),
      );
    const isFarAbove = index > 0 && fragment.row[0].y < owner.row[0].y;
    const gap = measureGap(fragments[index - 1] ?? owner, fragment);
    return !isInDescriptionColumn || gap > (isFarAbove ? MAX_UPWARD_LINE_GAP : MAX_LINE_GAP);
  });
  return fragments
    .slice(0, endIndex < 0 ? undefined : endIndex)
    .map((fragment) => ({ fragment, owner }));
}

/** Divides the fragments between two lines at the widest vertical gap. */
function divideFragments(
  upper: PositionedLine | undefined,
  fragments: PositionedLine[],
  lower: PositionedLine | undefined,
  wrapsUpwards: boolean,
): Attachment[] {
  const gaps = [...fragments, lower].map((item, index) =>
    measureGap(fragments[index - 1] ?? upper, item),
  );
  const widestGap = Math.max(...gaps);
  const isWide = (gap: number): boolean => gap >= SIMILAR_GAP_RATIO * widestGap;
  const gapIndex = wrapsUpwards ? gaps.findIndex(isWide) : gaps.findLastIndex(isWide);
  const needsDescription =
    lower &&
    isTransactionLine(lower.line) &&
    !lower.line.description &&
    measureGap(fragments.at(-1), lower) <= MAX_LINE_GAP;
  const splitIndex = needsDescription ? Math.min(gapIndex, fragments.length - 1) : gapIndex;
  return [
    ...takeAdjacent(upper, fragments.slice(0, splitIndex)),
    ...takeAdjacent(lower, fragments.slice(splitIndex).reverse()),
  ];
}

/** Tells whether each row has text above it and none has text below it alone. */
function areRowsBottomAligned(lines: PositionedLine[]): boolean {
  const fragmentFlags = lines.map(isFragment);
  const rowIndexes = lines.flatMap(({ line }, index) => (isTransactionLine(line) ? index : []));
  const alignedIndexes = rowIndexes.filter((index) => {
    const [cell, upperCell] = [lines[index], lines[index - 1]].map(
      (item) => item?.descriptionCells[0],
    );
    return (
      fragmentFlags[index - 1] &&
      cell &&
      upperCell &&
      isAligned(cell.left, upperCell.left, cell.fontSize)
    );
  });
  const hasTextBelow = alignedIndexes.some(
    (index) =>
      fragmentFlags[index + 1] &&
      !alignedIndexes.includes(index + 2) &&
      measureGap(lines[index], lines[index + 1]) < MAX_UPWARD_LINE_GAP,
  );
  return alignedIndexes.length > Math.max(2, 0.7 * rowIndexes.length) && !hasTextBelow;
}

function findAttachments(lines: PositionedLine[], wrapsUpwards: boolean): Attachment[] {
  const fragmentFlags = lines.map(isFragment);
  const attachments: Attachment[] = [];
  let startIndex = 0;
  for (let index = 0; index <= lines.length; index++) {
    if (fragmentFlags[index]) continue;
    const fragments = lines.slice(startIndex, index);
    if (fragments.length > 0)
      attachments.push(
        ...divideFragments(lines[startIndex - 1], fragments, lines[index], wrapsUpwards),
      );
    startIndex = index + 1;
  }
  return attachments;
}

function mergeDescription(owner: PositionedLine, fragment: PositionedLine): void {
  owner.descriptionCells.push(...fragment.descriptionCells);
  owner.line.description = joinDescription(owner.descriptionCells);
}

function isCaption({ fragment }: Attachment): boolean {
  return CATEGORY_CAPTION.test(normalizeText(fragment.line.text));
}

function isGroupHeading({ fragment, owner }: Attachment): boolean {
  return (
    owner.line.description !== "" &&
    measureGap(owner, fragment) >= MIN_HEADING_GAP &&
    GROUP_HEADING.test(normalizeText(fragment.line.text))
  );
}

/** Moves wrapped text, above or below a transaction of the same group, into that transaction. */
export function mergeWrappedLines(groups: PositionedLine[][]): PositionedLine[][] {
  const wrapsUpwards = groups.some(areRowsBottomAligned);
  const candidates = groups.flatMap((lines) => findAttachments(lines, wrapsUpwards));
  const datedRows = groups.flat().filter(({ line }) => line.date && isTransactionLine(line));
  // A category under most rows is their caption; under a few, it heads the next group.
  const ownCandidates = candidates.filter(({ owner }) => owner.line.date);
  const hasCaptions =
    ownCandidates.length > 0.6 * datedRows.length && getShare(ownCandidates, isCaption) > 0.6;
  const attachments = candidates.filter((candidate) => hasCaptions || !isGroupHeading(candidate));
  for (const attachment of attachments) {
    const { fragment, owner } = attachment;
    if (hasCaptions && isCaption(attachment))
      owner.line.category = fragment.line.text.split(" ")[0] ?? "";
    else mergeDescription(owner, fragment);
    owner.line.text = joinText([owner.line.text, fragment.line.text]);
    owner.line.balance ||= fragment.line.balance;
    owner.line.installment ||= fragment.line.installment;
  }
  const fragments = new Set(attachments.map(({ fragment }) => fragment));
  return groups.map((lines) => lines.filter((line) => !fragments.has(line)));
}
