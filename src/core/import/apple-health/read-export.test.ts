import * as fc from 'fast-check';
import { fileOf, healthXml, record, sleep, steps } from '@test/health-export';
import { emptyHealthDay } from '../../health';
import { wallTimeOfMinutes } from '../../time';
import { readHealthExport } from './read-export';

const read = (xml: string, chunkSize?: number) => readHealthExport(fileOf(xml, chunkSize).chunks());
const daysOf = async (...elements: string[]) => (await read(healthXml(...elements))).days;
const on2March = (time: string) => `2026-03-02 ${time}`;
const walk = steps('Watch', on2March('09:00'), on2March('09:10'), 1000);
const quantity = (type: string, unit: string, value: number, from = on2March('09:00'), to = from) =>
  record(`HKQuantityTypeIdentifier${type}`, from, to, { unit, value });

describe('steps', () => {
  it('count once where phone and watch overlap, the watch first, and add up elsewhere', async () => {
    const phone = steps('Sam’s iPhone', on2March('09:00'), on2March('09:20'), 2400);
    const later = steps('Sam’s iPhone', on2March('15:00'), on2March('15:05'), 300);
    expect(await daysOf(phone, walk, later)).toEqual([{ ...emptyHealthDay('2026-03-02'), steps: 2500 }]);
  });

  it('know a renamed watch by its model', async () => {
    const device = '&lt;&lt;HKDevice: 0x1&gt;, name:Apple Watch, model:Watch&gt;';
    const [day] = await daysOf(
      steps('A phone', on2March('09:00'), on2March('09:10'), 700),
      steps('Wrist', on2March('09:00'), on2March('09:10'), 900, { device }),
    );
    expect(day.steps).toBe(900);
  });

  it('belong to the date as written, and are split by midnight', async () => {
    const days = await daysOf(
      steps('Watch', on2March('22:00'), on2March('22:10'), 50.4, { offset: '-0800' }),
      steps('Watch', on2March('23:55'), '2026-03-03 00:15', 400, { offset: '-0800' }),
    );
    expect(days.map((day) => [day.date, day.steps])).toEqual([
      ['2026-03-02', 150],
      ['2026-03-03', 300],
    ]);
  });

  it('equal a minute-by-minute count, whatever the order of the records', async () => {
    const sources = ['Watch', 'iPhone', 'Pedometer'];
    const sample = fc.record({
      source: fc.nat(2),
      start: fc.nat(120),
      minutes: fc.integer({ min: 1, max: 40 }),
      perMinute: fc.nat(120),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(sample, { minLength: 1, maxLength: 12 }), async (samples) => {
        let expected = 0;
        for (let minute = 0; minute < 160; minute++) {
          const running = samples.filter(({ start, minutes }) => start <= minute && minute < start + minutes);
          const best = Math.min(...running.map(({ source }) => source));
          for (const { source, perMinute } of running) if (source === best) expected += perMinute;
        }
        const at = (minute: number) => on2March(wallTimeOfMinutes(minute));
        const [day] = await daysOf(
          ...samples.map(({ source, start, minutes, perMinute }) =>
            steps(sources[source], at(start), at(start + minutes), minutes * perMinute),
          ),
        );
        expect(day.steps).toBe(expected);
      }),
      { seed: 40 },
    );
  });
});

describe('active minutes', () => {
  const minute = quantity('AppleExerciseTime', 'min', 1, on2March('09:00'), on2March('09:01'));

  it('count once when records and the day’s summary both give them', async () => {
    const summary = '<ActivitySummary dateComponents="2026-03-02" appleExerciseTime="25"/>';
    expect((await daysOf(minute, summary))[0].activeMin).toBe(25);
    expect((await daysOf(minute))[0].activeMin).toBe(1);
  });

  it('are never made from calories, or from the zeros of a day without a watch', async () => {
    expect(
      await daysOf(
        quantity('ActiveEnergyBurned', 'kcal', 450),
        '<ActivitySummary dateComponents="2026-03-02" activeEnergyBurned="450"/>',
        '<ActivitySummary dateComponents="2026-03-03" appleExerciseTime="0" appleStandHours="0"/>',
        '<ActivitySummary dateComponents="2026-03-04" appleExerciseTime="0" appleStandHours="7"/>',
      ),
    ).toEqual([{ ...emptyHealthDay('2026-03-04'), activeMin: 0 }]);
  });
});

it('counts time asleep, not time in bed or awake, with or without stages', async () => {
  const days = await daysOf(
    sleep('InBed', on2March('23:00'), '2026-03-03 07:00'),
    sleep('Asleep', on2March('23:30'), '2026-03-03 06:30'),
    sleep('AsleepDeep', '2026-03-03 01:00', '2026-03-03 02:00'),
    sleep('Awake', '2026-03-03 06:30', '2026-03-03 07:00'),
  );
  expect(days).toEqual([{ ...emptyHealthDay('2026-03-03'), sleepHours: 7 }]);
});

it('averages walking speed in metres a second, and resting heart rate on the day it covers', async () => {
  const days = await daysOf(
    quantity('WalkingSpeed', 'km/hr', 3.6),
    quantity('WalkingSpeed', 'mi/hr', 2.5),
    quantity('RestingHeartRate', 'count/min', 61, '2026-03-01 23:58', on2March('21:00')),
  );
  expect(days).toEqual([{ ...emptyHealthDay('2026-03-02'), walkingSpeed: 1.059, restingHr: 61 }]);
});

describe('an export is read the same with', () => {
  const withDtd = (dtd: string) =>
    healthXml(walk).replace('<HealthData', `<!DOCTYPE HealthData [${dtd}]>\n<HealthData`);
  it.each([
    ['an ATTLIST that is never closed', withDtd('<!ATTLIST Me a CDATA #IMPLIED\n<!ELEMENT Me EMPTY>')],
    ['a stray > in the DTD', withDtd('<!ELEMENT Me EMPTY>\n>\n')],
    ['a vertical tab in a name', healthXml(walk.replace('Watch', 'Wa\vtch'))],
    ['a record over several lines', healthXml(walk.replaceAll('" ', '"\r\n  '))],
    ['children in a record', healthXml(walk.replace('/>', '><MetadataEntry key="a" value="9"/></Record>'))],
    ['a repeat inside a Correlation', healthXml(walk, `<Correlation>${walk}</Correlation>`)],
    ['a 12-hour clock', healthXml(walk.replace(/09:(\d0):00 /g, '9:$1:00\u202fPM '))],
  ])('%s', async (_, xml) => {
    expect(await read(xml, 7)).toEqual({
      days: [{ ...emptyHealthDay('2026-03-02'), steps: 1000 }],
      problems: [],
      problemCount: 0,
    });
  });
});

it('lists a record that it cannot use by its line, and reads the others', async () => {
  const { days, problems } = await read(
    healthXml(
      walk,
      steps('Watch', on2March('10:00'), on2March('10:10'), '1,5'),
      steps('Watch', '2026-02-30 10:00', '2026-02-30 10:10', 5),
      quantity('WalkingSpeed', 'knots', 2),
    ),
  );
  expect(days).toEqual([{ ...emptyHealthDay('2026-03-02'), steps: 1000 }]);
  expect(problems).toEqual([
    { line: 4, reason: '“1,5” is not a usable amount.' },
    { line: 5, reason: expect.stringContaining('2026-02-30') },
    { line: 6, reason: 'The unit “knots” is not known.' },
  ]);
});

it('refuses an export that is cut off anywhere', async () => {
  const xml = healthXml(walk, walk).trimEnd();
  for (let length = 0; length < xml.length; length += 3) {
    await expect(read(xml.slice(0, length))).rejects.toThrow('cut off');
  }
});

it('refuses an export with a piece missing from its middle', async () => {
  await expect(read(healthXml(walk, walk.slice(0, 30), walk))).rejects.toThrow('damaged at line 5');
});

it('refuses an export once it unpacks to more than the limit', async () => {
  const xml = healthXml(...Array(100).fill(walk));
  await expect(readHealthExport(fileOf(xml).chunks(), 5000)).rejects.toThrow('larger than 8 GB');
});
