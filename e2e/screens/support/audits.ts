import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Lists axe-core's serious and critical violations, of `ruleIds` only if they are given. */
export async function listAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // The previewed document is in a frame that runs no script.
  const builder = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

/** Lists the controls under 44 × 44, and the controls and texts that overflow horizontally. */
export function listLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44;
    const roles = ['button', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`);
    const controlSelector = [...roles, 'button', 'input', 'textarea'].join();

    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX } = getComputedStyle(element);
      return overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
    }

    return [...document.querySelectorAll(`${controlSelector}, [dir=auto]`)]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !element.closest('[inert], [aria-hidden=true]'))
      .flatMap((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        const isSmall = Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
        if (isSmall && element.matches(controlSelector)) {
          return `"${name}" measures ${width} × ${height}`;
        }
        const isOutside = left < -1 || right > window.innerWidth + 1;
        return isOutside && !isInHorizontalScroller(element) ? `"${name}" overflows` : [];
      });
  });
}
