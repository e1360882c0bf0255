/** Runs in the page. Describes each control that lacks a role, a name or a 44-point target. */
export function findControlFaults() {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR =
    'a, button, input, textarea, [role=button], [role=checkbox], [role=menuitem], [role=radio], [role=switch]';

  function isScrollContainer(element: Element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    return overflowX === 'auto' || overflowY === 'auto';
  }

  /** The label beside a platform switch toggles it too, so the target is their common row. */
  function getTarget(control: Element) {
    return control.matches('input[role=switch]') ? control.parentElement!.parentElement! : control;
  }

  function listFaults(control: Element) {
    const name = control.getAttribute('aria-label') ?? control.textContent;
    const description = name || control.outerHTML.slice(0, 120);
    const { width, height } = getTarget(control).getBoundingClientRect();
    const faults: string[] = [];
    if (!control.matches(CONTROL_SELECTOR)) faults.push(`No role: ${description}`);
    if (!name) faults.push(`No name: ${description}`);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      faults.push(`Target is ${width} × ${height}: ${description}`);
    }
    return faults;
  }

  return [...document.querySelectorAll(`${CONTROL_SELECTOR}, [tabindex="0"]`)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => element.matches(CONTROL_SELECTOR) || !isScrollContainer(element))
    .flatMap(listFaults);
}
