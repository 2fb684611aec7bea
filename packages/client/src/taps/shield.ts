import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './double-tap';

const controlOf = (element: Element | null) =>
  element?.closest('button, a, input, textarea, label, [tabindex]') ?? element;

/** A button whose name changes, as from Stop to Allow, has become another control. */
const nameOf = (control: Element | null) =>
  control?.matches('button') ? (control.getAttribute('aria-label') ?? control.textContent) : null;

function shieldAt(x: number, y: number) {
  const shield = document.createElement('div');
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: '2147483647',
    left: `${x - DOUBLE_TAP_REACH}px`,
    top: `${y - DOUBLE_TAP_REACH}px`,
    width: `${2 * DOUBLE_TAP_REACH}px`,
    height: `${2 * DOUBLE_TAP_REACH}px`,
  });
  // Keeps the focus where the first tap put it.
  shield.onmousedown = (event) => event.preventDefault();
  return shield;
}

/**
 * For a browser. If a tap brings something else under the finger, that spot is covered until the double tap
 * is over. A cover guards links, fields and backdrops as well as buttons, and never meets the keyboard.
 */
export function shieldFromDoubleTaps() {
  let shield: HTMLElement | undefined;
  let finish: (() => void) | undefined;

  function watch({ target, detail, clientX: x, clientY: y }: MouseEvent) {
    // A click made by the keyboard or a screen reader counts no presses.
    if (detail === 0 || target === shield || !(target instanceof Element)) return;
    finish?.();
    const tapped = controlOf(target);
    const name = nameOf(tapped);
    const changes = new MutationObserver(() => {
      const isStillThere =
        tapped?.isConnected &&
        nameOf(tapped) === name &&
        controlOf(document.elementFromPoint(x, y)) === tapped;
      if (isStillThere) return;
      changes.disconnect();
      shield = document.body.appendChild(shieldAt(x, y));
    });
    changes.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    finish = () => {
      clearTimeout(timer);
      changes.disconnect();
      shield?.remove();
    };
    const timer = setTimeout(finish, DOUBLE_TAP_MS);
  }

  addEventListener('click', watch, { capture: true });
}
