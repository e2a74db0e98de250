/** An inverted FlashList is mirrored by a transform, so a mouse wheel would scroll it the wrong way. */
export function enableInvertedListWheel(): void {
  function handleWheel(event: WheelEvent): void {
    const elements = event.composedPath().filter((target) => target instanceof HTMLElement);
    const index = elements.findIndex((element) => getComputedStyle(element).overflowY === "auto");
    const isMirrored = elements
      .slice(index)
      .some((element) => new DOMMatrix(getComputedStyle(element).transform).d < 0);
    if (index < 0 || !isMirrored) return;
    event.preventDefault();
    elements[index]?.scrollBy({ top: -event.deltaY });
  }
  document.addEventListener("wheel", handleWheel, { passive: false });
}
