import { screen } from '@testing-library/react-native';

import { buildDeskFile, buildPlan, NOW, TODAY } from '../support/builders';
import { buildCheckedInVisit, openCheckOut } from '../support/checkOutFixtures';
import {
  confirmPickerValue,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';

type CheckOutApp = Awaited<ReturnType<typeof openCheckOut>>;

async function readRecallDate(app: CheckOutApp) {
  return (await app.readStoredRecords()).deskFiles.get('file')?.nextFollowUp;
}

async function readNextVisit(app: CheckOutApp) {
  return [...(await app.readStoredRecords()).appointments.values()].find(
    ({ id }) => id !== 'visit',
  );
}

function openPlanCheckOut(plannedVisits: number) {
  return openCheckOut({
    ...buildCheckedInVisit({ planId: 'plan' }),
    plans: [buildPlan({ id: 'plan', title: 'Crown', deskFileId: 'file', plannedVisits })],
  });
}

describe('the recall', () => {
  test.each([
    ['2027-01-13', '2027-01-13'],
    [TODAY, null],
  ])('changes from %s to %s while it is unchecked', async (nextFollowUp, expectedDate) => {
    const app = await openCheckOut({ deskFiles: [buildDeskFile({ id: 'file', nextFollowUp })] });

    await pressButton('Complete visit');

    expect(await readRecallDate(app)).toBe(expectedDate);
  });

  test('is due again after Undo', async () => {
    const deskFiles = [buildDeskFile({ id: 'file', nextFollowUp: TODAY })];
    const app = await openCheckOut({ deskFiles });
    await pressButton('Complete visit');

    await pressButton('Undo');

    expect(await readRecallDate(app)).toBe(TODAY);
  });

  test.each([
    [NOW, '2027-07-12'],
    ['2026-08-31T10:00', '2027-02-28'],
  ])('is 6 months after %s, on %s', async (now, expectedDate) => {
    const app = await openCheckOut({}, now);
    await pressControl('checkbox', 'Recall in 6 months');

    await pressButton('Complete visit');

    expect(await readRecallDate(app)).toBe(expectedDate);
  });

  test('takes another interval', async () => {
    const app = await openCheckOut();
    await pressControl('checkbox', 'Recall in 6 months');
    await selectOption('3 months');

    await pressButton('Complete visit');

    expect(await readRecallDate(app)).toBe('2027-04-12');
  });

  test('takes a picked date', async () => {
    const app = await openCheckOut();
    await pressControl('checkbox', 'Recall in 6 months');
    await selectOption('Date');
    await confirmPickerValue('2027-09-01');

    await pressButton('Complete visit');

    expect(await readRecallDate(app)).toBe('2027-09-01');
  });

  test('is not offered without a desk file', async () => {
    await openCheckOut(buildCheckedInVisit({ deskFileId: null }));

    expect(screen.getByRole('checkbox')).toHaveTextContent(/^Book the next visit/);
  });
});

describe('Book the next visit', () => {
  test('prefills the editor with the desk file and the service, a week later', async () => {
    const app = await openCheckOut();
    await pressControl('checkbox', 'Book the next visit');
    await pressButton('Complete visit');

    await pressButton('Save');

    expect(await readNextVisit(app)).toMatchObject({
      title: 'Cleaning',
      deskFileId: 'file',
      serviceId: 'service',
      start: '2027-01-19T08:00',
    });
  });

  test('is checked by default for a plan with visits to book, and links the plan', async () => {
    const app = await openPlanCheckOut(3);
    await pressButton('Complete visit');

    await pressButton('Save');

    expect(await readNextVisit(app)).toMatchObject({ title: 'Crown', planId: 'plan' });
  });
});

describe('a plan', () => {
  test("shows the visit's number", async () => {
    await openPlanCheckOut(3);

    expect(screen.getByText('Cleaning · visit 1 of 3 in Crown')).toBeOnTheScreen();
  });

  test('cannot be completed before its last visit', async () => {
    await openPlanCheckOut(2);

    expect(screen.queryByRole('checkbox', { name: 'Complete the plan' })).not.toBeOnTheScreen();
  });

  test('is completed with its last visit if the offer is accepted', async () => {
    const { readStoredRecords } = await openPlanCheckOut(1);
    await pressControl('checkbox', 'Complete the plan');

    await pressButton('Complete visit');

    expect((await readStoredRecords()).plans.get('plan')?.status).toBe('Completed');
  });

  test('stays Active if the offer is not accepted', async () => {
    const { readStoredRecords } = await openPlanCheckOut(1);

    await pressButton('Complete visit');

    expect((await readStoredRecords()).plans.get('plan')?.status).toBe('Active');
  });
});
