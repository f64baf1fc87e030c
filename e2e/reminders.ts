import type { Page } from '@playwright/test';

/**
 * Headless Chromium has no notification centre and blocks the permission, so this stands in for both. The person
 * gives `answer` when asked.
 */
export async function fakeNotifications(page: Page, answer: 'granted' | 'denied') {
  await page.addInitScript((given) => {
    class FakeNotification {
      static showing = new Set<FakeNotification>();
      static get permission() {
        return localStorage.getItem('notification-permission') ?? 'default';
      }
      static async requestPermission() {
        localStorage.setItem('notification-permission', given);
        return given;
      }
      text: string;
      constructor(title: string, { body }: { body: string }) {
        this.text = `${title}: ${body}`;
        FakeNotification.showing.add(this);
      }
      close() {
        FakeNotification.showing.delete(this);
      }
    }
    Object.assign(window, { Notification: FakeNotification });
  }, answer);
}

export const notificationsShowing = (page: Page) =>
  page.evaluate<string[]>('[...Notification.showing].map(({ text }) => text)');

export const clickNotification = (page: Page) => page.evaluate('[...Notification.showing][0].onclick()');
