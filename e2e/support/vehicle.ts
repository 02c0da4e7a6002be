import type { Locator, Page } from '@playwright/test';

/** Scrolls until the header shows its tabs, then opens the section at `index` among them. */
export async function openVehicleSection(page: Page, index: number): Promise<void> {
  await page.getByTestId('vehicle-sections').hover();
  await page.mouse.wheel(0, 300);
  await page.getByRole('tab').nth(index).click();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
