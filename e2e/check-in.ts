import type { Page } from '@playwright/test';
import { button, card, expect, heading } from './app';

/** From Today. On the front view, the person's left knee is on the right of the screen. */
export async function recordPainSixWithLeftKnee(page: Page) {
  await page.getByRole('radio', { name: 'Pain 6 of 10' }).click();
  await button(page, 'Where it hurts').click();
  const figure = page.getByRole('img', { name: /Front of the body/ });
  const { width, height } = await figure.boundingBox();
  await figure.click({ position: { x: width / 2 + (28.5 / 532) * height, y: (375 / 532) * height } });
  await expect(page.getByText('Front · your left')).toBeVisible();
  await page.getByRole('radio', { name: 'Intensity 7 of 10' }).click();
  await button(page, 'Save mark').click();
  await expect(button(page, 'Left knee, front · 7')).toBeVisible();
  await button(page, 'Done').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page).toHaveURL(/:\d+\/(demo)?$/);
  await expect(card(page, 'Pain today')).toContainText('Saved');
}
