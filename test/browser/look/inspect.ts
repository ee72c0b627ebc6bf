import AxeBuilder from '@axe-core/playwright';

import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

export const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Controls too small for a glove, and words that run off the side. */
function layoutFaults(screen: HTMLElement): string[] {
  const edges = screen.getBoundingClientRect();
  const isControl = (element: Element) =>
    element.matches(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch]',
    );
  return [...screen.querySelectorAll('*')].flatMap((element) => {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) return [];
    const box = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if (isControl(element) && Math.round(box.height) < 48) return `too small: ${name}`;
    const isText = element.children.length === 0 && element.textContent;
    const spills = box.right > edges.right + 1 || box.left < edges.left - 1;
    return isText && spills ? `off the side: ${name}` : [];
  });
}

export function inspector({ page, screen }: Phone) {
  let count = 0;
  return {
    tap: (name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'switch' = 'button') =>
      screen.getByRole(role, { name, exact: true }).first().click(),
    type: (name: string | RegExp, text: string) =>
      screen.getByRole('textbox', { name, exact: true }).fill(text),

    /** Waits for the words, saves a screenshot in the test's output folder, and checks the screen. */
    async inspect(name: string, words: string | RegExp) {
      await expect(screen.getByText(words).filter({ visible: true }).first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .include('[data-testid=phone-screen]')
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
      await page.screenshot({
        path: test.info().outputPath(`${String(++count).padStart(2, '0')}-${name}.png`),
      });
      expect.soft([...serious, ...(await screen.evaluate(layoutFaults))], name).toEqual([]);
    },
  };
}
