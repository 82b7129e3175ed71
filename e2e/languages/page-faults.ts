// These run inside the page, so each must stand by itself.

/** Keys and placeholders that show, or that a screen reader would say, instead of a message. */
export function rawMessages(namespaces) {
  const spoken = [...document.querySelectorAll("[aria-label]")].map(({ ariaLabel }) => ariaLabel);
  const raw = new RegExp(`\\b(${namespaces.join("|")})\\.[a-z][\\w.-]*|{{.*?}}|\\bundefined\\b|\\bNaN\\b`, "g");
  // biome-ignore lint/performance/useDomNodeTextContent: only what is shown counts, with its lines apart
  return [document.title, document.body.innerText, ...spoken].join("\n").match(raw) ?? [];
}

/** Words that leave the screen or a box around them, or that break in the middle. Tabs and tables may scroll. */
export function misfits() {
  const faults = [];
  const rooms = new Map();
  const roomOf = (box) => {
    if (!rooms.has(box)) rooms.set(box, measure(box));
    return rooms.get(box);
  };
  const measure = (box) => {
    if (!box || /auto|scroll/.test(getComputedStyle(box).overflowX)) return { left: -Infinity, right: Infinity };
    const outer = roomOf(box.parentElement);
    if (!outer || getComputedStyle(box).display === "contents") return outer;
    const { left, right, width } = box.getBoundingClientRect();
    // What is one point wide is meant for screen readers alone.
    return width !== 1 && { left: Math.max(outer.left, left - 2), right: Math.min(outer.right, right + 2) };
  };
  const leaves = (room, { left, right }) => left < room.left || right > room.right;

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const room = text.parentElement.checkVisibility() && roomOf(text.parentElement);
    if (!room || getComputedStyle(text.parentElement).textOverflow === "ellipsis") continue;
    for (const { 0: word, index } of text.data.matchAll(/[^\s\-–/]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      const isAddress = /@|:\/\//.test(text.data);
      if (pieces.some((piece) => leaves(room, piece))) faults.push(`“${word}” overflows`);
      else if (!isAddress && pieces.some(({ top }) => top > pieces[0].top + 8)) faults.push(`“${word}” breaks`);
    }
  }
  for (const control of document.querySelectorAll("[tabindex], input, textarea")) {
    const room = control.checkVisibility() && roomOf(control.closest("main, [role=dialog]"));
    const scrolled = control.closest("[role=table], [role=tablist]");
    if (room && !scrolled && leaves(room, control.getBoundingClientRect()))
      faults.push(`the control “${control.ariaLabel}” overflows`);
  }
  return faults;
}
