// Each check returns one line for each defect that it finds on the page.
import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

function findTargets(page: Page) {
  const roles = ["button", "checkbox", "link", "radio", "switch", "tab"];
  return page
    .locator(roles.map((role) => `[role=${role}]:not([aria-hidden=true] *)`).join())
    .filter({ visible: true });
}

/** Finds controls below the screen that no ancestor can scroll to. */
export function listUnreachableTargets(page: Page) {
  return findTargets(page).evaluateAll((targets) => {
    function canScroll(element: Element | null): boolean {
      if (!element) return false;
      const isScrollView = ["auto", "scroll"].includes(getComputedStyle(element).overflowY);
      return (
        (isScrollView && element.scrollHeight > element.clientHeight) ||
        canScroll(element.parentElement)
      );
    }

    // A dragged card's copy takes no touches.
    return targets
      .filter((target) => getComputedStyle(target).pointerEvents !== "none")
      .filter(
        (target) => target.getBoundingClientRect().bottom > innerHeight + 1 && !canScroll(target),
      )
      .map(({ ariaLabel, textContent }) => `unreachable: ${ariaLabel ?? textContent}`);
  });
}

export function listSmallTargets(page: Page) {
  return findTargets(page).evaluateAll(
    (targets: HTMLElement[], minSize) =>
      targets
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target of ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Finds amounts that wrap, or that leave their text element or a clipping ancestor. */
export function listCutAmounts(page: Page) {
  // react-native-web sets `dir` on each outermost `Text` and on each `TextInput`.
  return page
    .locator("[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) => {
      const AMOUNT_PATTERN = /\d[\d.]*,\d\d(?!\d|%)/g;

      function getCharacterRect(element: Element, characterIndex: number) {
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
        let offset = characterIndex;
        while (offset >= (walker.nextNode() as Text).length)
          offset -= (walker.currentNode as Text).length;
        const range = new Range();
        range.setStart(walker.currentNode, offset);
        range.setEnd(walker.currentNode, offset + 1);
        return range.getBoundingClientRect();
      }

      function isClipped(rect: DOMRect, element: Element | null): boolean {
        if (!element) return false;
        const { overflowX, overflowY } = getComputedStyle(element);
        // What a horizontal scroll view hides can be scrolled to.
        if (overflowX === "auto" || overflowX === "scroll") return false;
        const { left, right } = element.getBoundingClientRect();
        if (overflowX === "hidden" && (rect.left < left - 1 || rect.right > right + 1)) return true;
        return overflowY !== "auto" && isClipped(rect, element.parentElement);
      }

      function isCut(element: HTMLElement, amount: RegExpExecArray) {
        const firstRect = getCharacterRect(element, amount.index);
        const lastRect = getCharacterRect(element, amount.index + amount[0].length - 1);
        const isWrapped = Math.abs(firstRect.top - lastRect.top) > 1;
        const isBelowLastLine = lastRect.top >= element.getBoundingClientRect().bottom - 2;
        return (
          isWrapped ||
          isBelowLastLine ||
          [firstRect, lastRect].some((rect) => isClipped(rect, element))
        );
      }

      return elements.flatMap((element) => {
        if (element instanceof HTMLInputElement) {
          const isOverflowing = element.scrollWidth > element.clientWidth + 1;
          return isOverflowing && ["decimal", "numeric"].includes(element.inputMode)
            ? [`cut amount in a field: ${element.value}`]
            : [];
        }
        return [...element.textContent.matchAll(AMOUNT_PATTERN)]
          .filter((amount) => isCut(element, amount))
          .map(([amountText]) => `cut amount ${amountText}: ${element.textContent}`);
      });
    });
}
