import type { Page } from '@playwright/test';
import type { WebDavServer } from '../../test/webdav-server';
import { button, openTab } from '../app';
import { chooseImport } from '../import-file';
import { enterCode, expectSyncStatus, shownCode, signIn } from '../sync';

/** The name of a button to press, or anything else that a person does. */
type Step = string | RegExp | ((page: Page, server: WebDavServer) => Promise<unknown>);

export interface Stop {
  /** A route's name, or for a sheet the name of the file that draws it. */
  name: string;
  /** The way there from the stop before. */
  steps: Step[];
}

const stop = (name: string, ...steps: Step[]): Stop => ({ name, steps });
const tab = (name: string) => (page: Page) => openTab(page, name);
const choose = (name: string) => (page: Page) => page.getByRole('radio', { name, exact: true }).click();
const type = (name: string, text: string) => (page: Page) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export async function walk(page: Page, steps: Step[], server: WebDavServer) {
  for (const step of steps)
    await (typeof step === 'function' ? step(page, server) : button(page, step).first().click());
}

/** Each leg starts on the demo's Today. */
export const LEGS: Record<string, Stop[]> = {
  'the daily screens': [
    stop('Today'),
    stop('CheckIn', 'Full check-in'),
    stop('Day', 'Back', 'Fill in an earlier day'),
    stop('BodyMap', 'Previous day', 'Where it hurts'),
    stop('MarkSheet', /^Left knee, front/),
    stop('BodyMap', 'Close', 'Show as a list'),
    stop('Progress', 'Back', 'Add a reading or milestone'),
    stop('EntrySheet', 'Add a measurement'),
    stop('Measure', 'Close', /^Stairs/),
    stop('EntrySheet', /^Add a/),
    stop('SlotSheet', 'Close', 'Back', 'Back', 'Back', /^Step-downs/),
    stop('SessionLog', 'Close', /Session log$/),
    stop('GuidedSession', 'Start with timer'),
  ],
  programs: [
    stop('Programs', tab('Programs')),
    stop('Program', /^Knee rehab/),
    stop('PauseSheet', /^Pause/),
    stop('Exercise', 'Close', /^Leg press/),
    stop('ExerciseActions', 'End'),
    stop('ExerciseUpdate', 'Close', /^Update/),
    stop('ReviewSheet', type('Reps', '12'), 'Continue'),
    stop('QuestionSheet', 'Close', 'Back'),
    stop('PasteProgram', 'Discard', 'Back', 'Back', /^Paste a program/),
    stop(
      'PasteProgram',
      type('Handout or message', 'Glute bridge 10x3\nAnkle pumps x20 hourly\nSee you soon'),
      'Read it',
    ),
    stop('ProgramForm', 'Back', 'Back', 'Discard', 'Add a new program'),
    stop('ExerciseEditor', 'Add an exercise', choose('Set days'), 'Duration, times and more'),
    stop(
      'ExtraEntryRow',
      type('Exercise', 'Press-ups'),
      choose('As needed'),
      'Save exercise',
      'Save program',
      'Session log',
      'Log a session of Press-ups',
      /^Press-ups Done/,
    ),
  ],
  'medicines and records': [
    stop('Meds', tab('Meds')),
    stop('DoseHistory', 'See all doses'),
    stop('Dose', /^Naproxen.*Taken/),
    stop('Medication', 'Back', 'Back', /^Naproxen 250 mg Twice/),
    stop('MedicationSupply', /^Supply/),
    stop('MedicationPause', 'Back', 'Pause'),
    stop('MedicationForm', 'Back', 'Back', 'Add a medicine', choose('Certain weekdays'), 'Save'),
    stop('Records', 'Back', 'Discard', tab('Records')),
    stop('Questions', /^Questions to ask/),
    stop('QuestionEditor', 'Add a question'),
    stop('Record', 'Close', 'Back', /^Physio Tomorrow/),
    stop('RecordForm', /^Edit/),
    stop('ZoneField', /^Time zone/),
  ],
  'trends and the report': [
    stop('Trends', tab('Trends')),
    stop('ChoiceSheet', /Choose another score$/),
    stop('ScoreCard', 'Close', 'Overlays'),
    stop('ChartTable', 'Close', 'Pain as a table'),
    stop('AdherenceCard', 'Close', /^Each exercise/),
    stop('HeatCard', 'Close', /Left knee, front/),
    stop('NoteSearch', 'Close', 'Search notes', type('Search notes', 'day')),
    stop('Report', 'Back', 'Report'),
    stop('ReportChoices', /^What to include/),
    stop('IdentitySheet', /^Sam Example/),
    stop('ReportPreview', 'Close', 'Done', /^Preview/),
    stop('EarlierReports', 'Back', 'Save as PDF', /^Earlier reports/),
  ],
  'settings and setting up': [
    stop('Settings', 'Settings'),
    stop('Conditions', /^Conditions/),
    stop('ConditionForm', /^ACL/),
    stop('ReminderSettings', 'Back', 'Back', /^Reminders/),
    stop('HealthSettings', 'Back', /^Health data/),
    stop('Backup', 'Back', /^Backup and export/),
    stop('Import', 'Back', /^Import a file/),
    stop('Import', (page) => chooseImport(page, 'diary.csv', 'Day,Pain\n02/03/2026,4\n03/03/2026,lots')),
    stop('Privacy', 'Cancel', 'Back', 'Privacy'),
    stop('DeleteAll', 'Back', /^Delete all data/),
    stop('Onboarding', 'Leave the demo'),
    stop('Onboarding', 'I understand'),
    stop('Restore', 'Restore a backup'),
    stop('Onboarding', 'Back', 'Skip'),
    stop('Today', 'Go to Today'),
    stop('SyncSettings', 'Settings', /^Sync/),
    stop('SyncSettings', 'Connect a server'),
    stop('SyncSettings', (page, server) => signIn(page, server.account)),
    stop('SyncSettings', async (page) => {
      const code = await shownCode(page);
      await button(page, 'I’ve saved it').click();
      await enterCode(page, code);
      await expectSyncStatus(page, 'Up to date');
    }),
    stop('ServerCard', 'Show recovery code'),
  ],
};
