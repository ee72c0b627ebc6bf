import AxeBuilder from '@axe-core/playwright';

import { PINNED_MAX_SCALE, typeStyles } from '../../../components/ui/theme/tokens';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';
import { layoutFaults } from './layoutFaults';

export const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

const enlarged = (within: string, limit: number) =>
  Object.values(typeStyles).map(
    ({ fontFamily, fontSize, lineHeight, maxScale }) => `
      ${within} [style*="${fontFamily}"][style*="font-size: ${fontSize}px"] {
        font-size: ${fontSize * Math.min(maxScale, limit)}px !important;
        line-height: ${lineHeight * Math.min(maxScale, limit)}px !important;
      }`,
  );

/** A browser has no system text size, so this enlarges each face as far as a phone would. */
const LARGEST_TEXT = [
  ...enlarged('', Infinity),
  ...enlarged('[data-testid=pinned]', PINNED_MAX_SCALE),
  `input, textarea { font-size: ${typeStyles.body.fontSize * typeStyles.body.maxScale}px !important }`,
].join('');

export function inspector({ page, screen }: Phone) {
  let count = 0;
  async function checkLayout(title: string) {
    await page.screenshot({ path: test.info().outputPath(`${title}.png`) });
    expect.soft(await screen.evaluate(layoutFaults), title).toEqual([]);
  }

  return {
    tap: (name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'switch' = 'button') =>
      screen.getByRole(role, { name, exact: true }).first().click(),
    type: (name: string | RegExp, text: string) =>
      screen.getByRole('textbox', { name, exact: true }).fill(text),

    /** Waits for the words, then checks and photographs the screen with usual and largest text. */
    async inspect(name: string, words: string | RegExp) {
      await expect(screen.getByText(words).filter({ visible: true }).first()).toBeVisible();
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .include('[data-testid=phone-screen]')
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
      expect.soft(serious, name).toEqual([]);

      const title = `${String(++count).padStart(2, '0')}-${name}`;
      await checkLayout(title);
      const largestText = await page.addStyleTag({ content: LARGEST_TEXT });
      await checkLayout(`${title}-large-text`);
      await largestText.evaluate((sheet: Element) => sheet.remove());
    },
  };
}
