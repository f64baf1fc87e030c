import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspectHandoutFile } from '../scripts/inspect/handout';

const folder = mkdtempSync(join(tmpdir(), 'handout-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(content: string | Buffer) {
  writeFileSync(join(folder, 'sheet.txt'), content);
  return inspectHandoutFile(join(folder, 'sheet.txt'));
}

test('a range gives its low end, Sunday is 0, and what is absent or unclear is null', () => {
  const nothing = {
    sets: null,
    reps: null,
    holdSec: null,
    timesPerDay: null,
    timesPerWeek: null,
    days: null,
  };
  expect(inspect('\ufeffBridges 3x8-12, Sun & Wed\r\nSquats 10x3\r\nSee you soon\r\n')).toMatchObject({
    exercises: [
      { ...nothing, name: 'Bridges', sets: 3, reps: 8, repsMax: 12, days: [0, 3] },
      { ...nothing, name: 'Squats' },
    ],
    questions: [{ exercise: 'Squats', choices: ['3 sets of 10', '10 sets of 3'] }, { exercise: 'Squats' }],
    unread: ['See you soon'],
  });
});

test('a file in another encoding is refused rather than misread', () => {
  expect(() => inspect(Buffer.from('Squats 3×10', 'latin1'))).toThrow('not UTF-8 text');
});
