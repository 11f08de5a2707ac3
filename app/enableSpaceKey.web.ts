const CONTROL_SELECTOR = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** React Native for Web presses only buttons with Space. */
export function enableSpaceKey(): void {
  document.addEventListener('keydown', (event) => {
    const { key, repeat, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR))
      return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
