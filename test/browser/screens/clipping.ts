import type { Phone } from '../support';

/**
 * Returns each visible text that extends sideways past the viewport or a clipping ancestor.
 * Text that is ellipsized on purpose, or inside a horizontal scroller, is exempt.
 */
export const findClippedTexts = (phone: Phone) =>
  phone.evaluate(() => {
    const TOLERANCE_PX = 1;

    // Measured by word, because the space at a line break may extend past its container.
    function getWordRects(textNode: Node) {
      return [...textNode.textContent.matchAll(/\S+/g)].flatMap((match) => {
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return [...range.getClientRects()];
      });
    }

    function isClipped(textNode: Node) {
      const wordRects = getWordRects(textNode);
      const left = Math.min(...wordRects.map((rect) => rect.left));
      const right = Math.max(...wordRects.map((rect) => rect.right));

      for (let element = textNode.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
        if (textOverflow === 'ellipsis') return false;
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        const isBoundary = overflowX !== 'visible' || element.matches('body, [role="button"]');
        const bounds = element.getBoundingClientRect();
        const overflow = Math.max(bounds.left - left, right - bounds.right);
        if (isBoundary && overflow > TOLERANCE_PX) return true;
      }
      return false;
    }

    const clippedTexts = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      const isVisible = textNode.parentElement.checkVisibility({ visibilityProperty: true });
      if (isVisible && isClipped(textNode)) {
        clippedTexts.push(textNode.textContent);
      }
    }
    return clippedTexts;
  });
