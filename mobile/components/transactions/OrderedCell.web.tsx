import { type CSSProperties, useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from "react";
import type { LayoutChangeEvent, View } from "react-native";
import type { CellProps } from "./OrderedCell";

const USUAL_HEIGHT = 64;

const indexOf = (cell: Element) => Number(cell.getAttribute("data-index"));

/** Moving an element takes the focus from it, so the others move around the one that has it. */
function arrange(list: Element): void {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  const outwards = (run: Element[], side: "before" | "after") =>
    run.reduce((placed, cell) => {
      if (cell !== (side === "after" ? placed.nextSibling : placed.previousSibling)) placed[side](cell);
      return cell;
    });
  outwards(cells.slice(fixed), "after");
  outwards(cells.slice(0, fixed + 1).reverse(), "before");
}

/** A screen under another has no size. FlashList would take its rows for empty, and draw them all to fill the window. */
function measuredWhileShown(cell: Element) {
  const last = { clientWidth: 0, clientHeight: USUAL_HEIGHT };
  const read = (side: keyof typeof last) => (last[side] = cell[side] || last[side]);
  return {
    get clientWidth() {
      return read("clientWidth");
    },
    get clientHeight() {
      return read("clientHeight");
    },
  };
}

/** FlashList reuses its views out of order, and a browser's Tab key and screen reader follow the order of the views. */
export function OrderedCell({ index, ref, onLayout, style, children }: CellProps) {
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => measuredWhileShown(view.current as Element) as unknown as View, []);
  // This runs before FlashList measures, so the page is laid out once.
  useLayoutEffect(() => {
    const cell = view.current as Element;
    const { parentElement: list, previousElementSibling: before, nextElementSibling: after } = cell;
    if (list && ((before && indexOf(before) > index) || (after && indexOf(after) < index))) arrange(list);
  }, [index]);

  // `View` reports its size late. By then the row may have gone, and FlashList throws on an index that it has lost.
  const report = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) => {
    if (height > 0) onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width, height } } } as LayoutChangeEvent);
  });
  useEffect(() => {
    const cell = view.current as Element;
    const observer = new ResizeObserver(() => report(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, []);

  return (
    <div ref={view} data-index={index} style={{ display: "flex", ...(style as CSSProperties) }}>
      {children}
    </div>
  );
}
