/** The app shows this, and a test holds docs/privacy.md to the same words. */
export const PRIVACY_POLICY: { heading: string; points: string[] }[] = [
  {
    heading: 'In short',
    points: [
      'There is no account, no server of ours, no analytics and no advertising. We never receive your data.',
    ],
  },
  {
    heading: 'Stored on this device',
    points: [
      'Your entries, their edit history and your settings are in a database in the app’s private storage. Attached files and reports are beside it.',
      'The app adds no encryption of its own here. It relies on the device’s, so set a passcode. The optional app lock hides the screens.',
      'In a browser, all of this is in the site’s storage, and anyone who uses that browser profile can open it. Clearing site data erases it. The browser also keeps the app’s own files, so that it opens offline; they hold nothing of yours.',
      'Your sync password and recovery code are in the phone’s keychain, or in the site’s storage in a browser. They are never in the database or a backup.',
      'Before an update changes the database’s layout, one copy of the database is kept.',
    ],
  },
  {
    heading: 'Health data',
    points: [
      'If you allow it, the app reads steps, active minutes, resting heart rate, sleep and walking speed from Apple Health or Health Connect, and keeps daily totals to show beside your entries. It never writes to them.',
      'These totals are never synced. They are in the backups and exports that you make, in the phone’s own backup, and in a report that includes activity.',
    ],
  },
  {
    heading: 'What leaves this device',
    points: [
      'Reports, backups, exports, attached files and calendar events, when you share them. They are not encrypted.',
      'With iCloud sync, which is on by default on iPhone and iPad: your entries, their edit history and attached files go to the app’s folder in your own iCloud. Apple encrypts them, and holds the keys unless you use Advanced Data Protection.',
      'With WebDAV sync: the same go to your own server, encrypted first with your recovery code. The server sees only the number, sizes and times of files.',
      'On iPhone and iPad, the device’s own backup includes the app’s data.',
      'On Android, the phone’s Google backup includes the database, if that is under 25 MB and the backup is encrypted with your screen lock. A direct transfer to a new phone also takes attached files and reports.',
      'Reminders are made on the device. They name your medicines on the lock screen unless you hide the names.',
      'An exercise’s video link opens in your browser when you tap it. The web app fetches its own files from the site that serves it. Nothing else uses the network: medicine names are looked up in a list inside the app.',
    ],
  },
  {
    heading: 'After you delete one entry',
    points: [
      'It is in no screen, report, export or backup made afterwards. Backups note only that something with its id was deleted, and an id may hold a date.',
      'Its earlier values stay in the edit history, here and in your sync folder, until you delete all data. Its attached files leave the sync folder at the next sync, and each device when the app next starts. A file that had not yet synced to the device where you deleted the entry stays, unseen, on the devices that have it, until you delete all data.',
      'Reports that you made before stay as they were until you delete them.',
    ],
  },
  {
    heading: 'After you delete all data',
    points: [
      'Entries, edit history, settings, attached files, reports, the database’s copy, sync secrets and reminders are erased from this device.',
      'With sync on, the sync folder is emptied, now or when it can next be reached, and so is an iCloud folder that you left for a server; the sync secrets stay until then. Only markers with no content remain, which make your other devices ask before they erase their own data.',
      'Out of the app’s reach: a cloud copy that you stopped syncing with, files that you shared, the phone’s own backups, your server’s trash or old versions, and the data in Apple Health or Health Connect.',
    ],
  },
];
