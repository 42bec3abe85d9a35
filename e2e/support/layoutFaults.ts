/**
 * What axe does not see, in the open dialog or else the whole page. It is sent to the browser as text, so it can
 * use nothing from outside itself.
 */
export function layoutFaults(): string[] {
  const TOUCH_TARGET = 44;
  const ROUNDING = 1;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = ['a[href]', 'button', 'input', 'textarea', 'select', ...ROLES.map((is) => `[role=${is}]`)];

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const report = (fault: string, element: Element) =>
    faults.add(`${fault}: ${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 80)}`);
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true]');

  function checkControl(control: Element) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < TOUCH_TARGET)
      report(`small target (${Math.round(width)} x ${Math.round(height)})`, control);
    // For axe a placeholder will do, but it is gone once something is typed.
    const isField = control instanceof HTMLInputElement || control instanceof HTMLTextAreaElement;
    if (isField && !control.ariaLabel && !control.labels?.length) report('field without a label', control);
  }

  /** Climbs from the text to the first box that scrolls: every box on the way must hold it. */
  function checkFit(line: DOMRect, holder: Element, start: 'left' | 'top', end: 'right' | 'bottom') {
    // A font's own box may be a little taller than its line.
    const slack = start === 'top' ? line.height / 4 : ROUNDING;
    let floats = false;
    for (let box: Element | null = holder; box && box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      const overflow = start === 'left' ? style.overflowX : style.overflowY;
      if (overflow === 'auto' || overflow === 'scroll') return;
      const edges = box.getBoundingClientRect();
      const sticksOut = line[start] < edges[start] - slack || line[end] > edges[end] + slack;
      if (sticksOut && overflow !== 'visible') return void report('clipped text', holder);
      const isBox = style.display !== 'inline' && style.display !== 'contents';
      if (sticksOut && isBox && !floats) return void report('overflowing text', holder);
      floats ||= style.position === 'absolute' || style.position === 'fixed';
    }
    const screenEnd = start === 'left' ? innerWidth : innerHeight;
    if (line[start] < -slack || line[end] > screenEnd + slack) report('text off the screen', holder);
  }

  function checkText(text: Text, holder: Element) {
    const range = document.createRange();
    const holdsAddress = /@|:\/\//.test(text.data);
    // Word by word, since the space at the end of a wrapped line hangs outside its box.
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      const isWord = !holdsAddress && /^\p{L}{2,30}$|^\p{N}{2,9}$/u.test(word);
      if (isWord && lines.some(({ top }) => top !== lines[0]!.top)) report(`broken word "${word}"`, holder);
      for (const line of lines) {
        checkFit(line, holder, 'left', 'right');
        checkFit(line, holder, 'top', 'bottom');
      }
    }
  }

  [...root.querySelectorAll(CONTROLS.join())].filter(isShown).forEach(checkControl);
  for (const holder of [...root.querySelectorAll('*')].filter(isShown)) {
    // `<Text excerpt>` shortens a user's own words on purpose.
    if (holder.closest('[data-excerpt], textarea')) continue;
    for (const node of holder.childNodes) if (node instanceof Text) checkText(node, holder);
  }
  return [...faults];
}
