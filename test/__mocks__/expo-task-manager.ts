import { phone } from '../reminders/fake-phone';

export function defineTask(name: string, task: (body: object) => Promise<unknown>) {
  phone.definedTasks.set(name, task);
}
