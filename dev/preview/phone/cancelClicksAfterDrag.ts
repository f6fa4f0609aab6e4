/** In pixels. A swipeable row's pan gesture activates at the same distance. */
const DRAG_THRESHOLD = 10;

/** On a phone a pan gesture cancels the press. A browser would click the row that was swiped. */
export function cancelClicksAfterDrag(): void {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_THRESHOLD) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
