/** From the page to a waiting service worker: take over now. */
export const ACTIVATE = 'activate';

/** From the service worker to the page: the notification with this tag was clicked. */
export interface NotificationClick {
  clickedTag: string;
}
