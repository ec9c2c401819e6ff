import type { Page } from '@playwright/test';

const DRAG_START = { x: 180, y: 280 };
const DRAG_STEP_COUNT = 5;

/** The name panel of the top card. Cards under it are hidden from the accessibility tree. */
export const getTopCard = (page: Page, displayName = '.+') =>
  page.getByRole('button', { name: new RegExp(`^${displayName}, \\d+\\..*Open profile$`) });

export async function getTopCardName(page: Page): Promise<string> {
  const label = await getTopCard(page).getAttribute('aria-label');
  return label?.split(',')[0] ?? '';
}

/** Drags the top card and keeps the pointer down. */
export async function dragCard(page: Page, deltaX: number, deltaY = 0) {
  await page.mouse.move(DRAG_START.x, DRAG_START.y);
  await page.mouse.down();
  await page.mouse.move(DRAG_START.x + deltaX, DRAG_START.y + deltaY, { steps: DRAG_STEP_COUNT });
}

export async function swipeCard(page: Page, action: 'like' | 'pass') {
  await dragCard(page, action === 'like' ? 170 : -170);
  await page.mouse.up();
}
