import { secondDevice, taking, timesAt } from '@test/medicine-device';
import { sendChanges } from '@test/services';
import type { MedicationDraft } from '@/core/medications';
import { saveSupply } from '.';

describe('supply', () => {
  const counted = async (quantity: number, fields?: Partial<MedicationDraft>) => {
    const app = await taking({ ...timesAt('08:00', '20:00'), ...fields });
    const uses = [{ dose: '250 mg', units: 2 }];
    await app.store.write((tx) => saveSupply(tx, app.id, { quantity, warnDays: 3, uses }));
    return app;
  };

  test('falls with each dose taken, and is right after a skip, Undo and sync', async () => {
    const phone = await counted(20);
    const tablet = await secondDevice(phone);
    expect(await phone.supply()).toMatchObject({ left: 20, daysLeft: 5, warnOn: '2026-03-04', isLow: false });

    const taken = await phone.answer('2026-03-02');
    await phone.answer('2026-03-02', 'skipped', '2');
    expect((await phone.supply())?.left).toBe(18);
    await taken.undo();
    expect((await phone.supply())?.left).toBe(20);

    await phone.answer('2026-03-02');
    await tablet.answer('2026-03-02');
    await sendChanges(tablet.store, phone.store);
    expect((await phone.supply())?.left).toBe(18);
  });

  test('is low within its warning, and not when it outlasts the course', async () => {
    expect(await (await counted(9)).supply()).toMatchObject({ runsOutOn: '2026-03-04', isLow: true });
    expect(await (await counted(8, { endDate: '2026-03-03' })).supply()).toMatchObject({
      runsOutOn: null,
      isLow: false,
    });
  });
});
