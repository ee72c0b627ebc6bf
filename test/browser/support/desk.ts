import type { Page } from '@playwright/test';

type Group = 'The phone' | 'Yard and bins' | 'As the office';

/** The visible desk. Opening and closing do nothing in a wide window, where it is always on show. */
export function deskOf(page: Page) {
  const root = page.getByRole('complementary', { name: 'Desk' });

  async function pullHandleIf(expanded: boolean) {
    const handle = page.getByRole('button', { name: 'Desk', exact: true, expanded });
    if (await handle.isVisible()) await handle.click();
  }

  return {
    root,
    async open(group?: Group) {
      await pullHandleIf(false);
      if (group) await root.getByRole('button', { name: group, exact: true }).click();
    },
    close: () => pullHandleIf(true),
    panel: (title: string) => root.getByRole('region', { name: title, exact: true }),
  };
}

export type Desk = ReturnType<typeof deskOf>;
