import type { Locator } from '@playwright/test';

type Words = string | RegExp;

/** Finds things as a driver would: by their words, on the screen that is in front. */
export function partsOf(screen: Locator) {
  const named = (role: Parameters<Locator['getByRole']>[0]) => (name: Words) =>
    screen.getByRole(role, { name, exact: true });
  const button = named('button');
  const inFront = screen.page().locator(':visible:not([aria-hidden=true] *)');
  const text = (words: Words) => screen.getByText(words, { exact: true }).and(inFront);

  return {
    button,
    heading: named('heading'),
    field: named('textbox'),
    sheet: named('dialog'),
    tap: (name: Words) => button(name).click(),
    /** A card, tile or row that can be tapped, by some of its words. */
    card: (words: Words) => screen.getByRole('button', { name: words }),
    choice: (words: Words) => screen.getByRole('radio', { name: words }),
    toggle: (words: Words) => screen.getByRole('switch', { name: words }),
    /** A notice, strip, toast or field error. */
    notice: (words: Words) => screen.getByRole('alert').filter({ hasText: words }),
    text,
    /** The figure that stands above this label. */
    figure: (label: string) => text(label).locator('xpath=preceding-sibling::*'),
    openTab: (name: 'Tasks' | 'Map' | 'Tickets' | 'Shift') =>
      screen.getByRole('tab', { name }).click(),
    /** The sync badge, while it says this. */
    badge: (words: string) => button(`Sync: ${words}`),
    proximityAlert: named('alertdialog')('Proximity alert'),
  };
}
