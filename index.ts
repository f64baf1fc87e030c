import { registerRootComponent } from 'expo';
import { registerReminderTask } from '@/features/reminders';
import { App } from '@/shell/App';

// Android may start the app with no screen, just to handle a reminder's button.
registerReminderTask();
registerRootComponent(App);
