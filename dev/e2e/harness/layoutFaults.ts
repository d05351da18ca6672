export interface LayoutFault {
  rule:
    | 'control-role'
    | 'target-size'
    | 'text-truncated'
    | 'word-broken'
    | 'text-overflow'
    | 'text-overlap';
  /** The control's label, or the affected text. */
  text: string;
}

interface TextBlock {
  element: HTMLElement;
  text: string;
  rect: DOMRect;
  scrollParent: Element | undefined;
}

/**
 * Measures the controls and texts of the top screen or sheet. `page.evaluate` serializes this
 * function, so it can refer to nothing outside its body.
 */
export function findLayoutFaults(minTargetSize: number): LayoutFault[] {
  const TOLERANCE = 1;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;

  function listVisibleElements<T extends HTMLElement>(selector: string): T[] {
    return [...root.querySelectorAll<T>(selector)].filter(
      (element) =>
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
    );
  }

  function listAncestors(element: Element): Element[] {
    const parent = element.parentElement;
    return parent ? [parent, ...listAncestors(parent)] : [];
  }

  function isScrollable(element: Element, axis: 'overflowX' | 'overflowY'): boolean {
    return ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);
  }

  function checkControl(control: HTMLElement): LayoutFault[] {
    const text = control.ariaLabel ?? control.innerText;
    const { width, height } = control.getBoundingClientRect();
    const faults: LayoutFault[] = [];
    if (control.matches('div:not([role])')) faults.push({ rule: 'control-role', text });
    if (Math.round(Math.min(width, height)) < minTargetSize)
      faults.push({ rule: 'target-size', text });
    return faults;
  }

  function checkPlaceholder(input: HTMLInputElement): LayoutFault[] {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const isTruncated = context.measureText(input.placeholder).width > availableWidth + TOLERANCE;
    return isTruncated ? [{ rule: 'text-truncated', text: input.placeholder }] : [];
  }

  function checkTruncation({ element, text }: TextBlock): LayoutFault[] {
    const { overflow, fontSize } = getComputedStyle(element);
    const isLineHidden = element.scrollHeight - element.clientHeight > parseFloat(fontSize) / 2;
    const isTruncated = isLineHidden || element.scrollWidth > element.clientWidth;
    return overflow !== 'visible' && isTruncated ? [{ rule: 'text-truncated', text }] : [];
  }

  function checkWordBreaks({ element }: TextBlock): LayoutFault[] {
    const faults: LayoutFault[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent!.matchAll(/(?<!\S)\p{L}+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
        if (lineTops.size > 1) faults.push({ rule: 'word-broken', text: word });
      }
    }
    return faults;
  }

  /** A text must stay inside each ancestor that clips or has a fill, unless it can be scrolled to. */
  function checkOverflow({ element, text, rect }: TextBlock): LayoutFault[] {
    let canScrollX = false;
    let canScrollY = false;
    for (const ancestor of listAncestors(element)) {
      canScrollX ||= isScrollable(ancestor, 'overflowX');
      canScrollY ||= isScrollable(ancestor, 'overflowY');
      const { overflow, backgroundColor, position } = getComputedStyle(ancestor);
      const isBoundary = overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = ancestor.getBoundingClientRect();
      const excessX = canScrollX ? 0 : Math.max(bounds.left - rect.left, rect.right - bounds.right);
      const excessY = canScrollY ? 0 : Math.max(bounds.top - rect.top, rect.bottom - bounds.bottom);
      if (isBoundary && Math.max(excessX, excessY) > TOLERANCE)
        return [{ rule: 'text-overflow', text }];
      // A badge is positioned across the edge of its button.
      if (position === 'absolute' && isBoundary) break;
    }
    return [];
  }

  /** Text that scrolls passes under the bars, so only texts that move together are compared. */
  function checkOverlaps(block: TextBlock, index: number, blocks: TextBlock[]): LayoutFault[] {
    const { left, right, top, bottom } = block.rect;
    return blocks
      .slice(index + 1)
      .filter(
        ({ rect, scrollParent }) =>
          scrollParent === block.scrollParent &&
          Math.min(right, rect.right) - Math.max(left, rect.left) > TOLERANCE &&
          Math.min(bottom, rect.bottom) - Math.max(top, rect.top) > TOLERANCE,
      )
      .map((other) => ({ rule: 'text-overlap', text: `${block.text} | ${other.text}` }));
  }

  const blocks = listVisibleElements('[dir="auto"]:not(input, textarea)')
    .filter((element) => element.textContent.trim() !== '')
    .map((element): TextBlock => {
      const scrollParent = listAncestors(element).find(
        (ancestor) => isScrollable(ancestor, 'overflowX') || isScrollable(ancestor, 'overflowY'),
      );
      const rect = element.getBoundingClientRect();
      return { element, text: element.textContent, rect, scrollParent };
    });
  const blocksUnderToast = blocks.filter(({ element }) => !element.closest('[role="status"]'));

  return [
    ...listVisibleElements('button, input, textarea, [tabindex="0"]').flatMap(checkControl),
    ...listVisibleElements<HTMLInputElement>('input:placeholder-shown').flatMap(checkPlaceholder),
    ...blocks.flatMap(checkTruncation),
    ...blocks.flatMap(checkWordBreaks),
    ...blocks.flatMap(checkOverflow),
    ...blocksUnderToast.flatMap(checkOverlaps),
  ];
}
