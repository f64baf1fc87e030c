// Built on its own by scripts/build-web.ts. It keeps the app's files and never sees the person's data.
/// <reference lib="webworker" />
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { ACTIVATE, type NotificationClick } from './messages';

declare const self: ServiceWorkerGlobalScope;
declare const APP_FILES: PrecacheEntry[];

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
clientsClaim();

self.addEventListener('message', (event) => {
  if (event.data === ACTIVATE) event.waitUntil(self.skipWaiting());
});

async function bringUp(click: NotificationClick): Promise<void> {
  const pages = await self.clients.matchAll({ type: 'window' });
  for (const page of pages) page.postMessage(click);
  await (pages[0]?.focus() ?? self.clients.openWindow(self.registration.scope));
}

self.addEventListener('notificationclick', (event) =>
  event.waitUntil(bringUp({ clickedTag: event.notification.tag })),
);
