import {screen} from '@testing-library/react-native';
import {flyTo} from './fakes/timeZone';
import {launch, leaveFor, storedNotes, wait, writeNote} from './support/app';

test.each([
  ['Pacific/Honolulu', '2024-05-20T08:00', '-10:00'],
  ['Asia/Kathmandu', '2024-05-20T23:45', '+05:45'],
  ['Atlantic/Reykjavik', '2024-05-20T18:00', '+00:00'],
])(
  'after a flight to %s a note takes the clock there',
  async (zone, clock, offset) => {
    jest.setSystemTime(new Date('2024-05-20T18:00:00Z'));
    flyTo('Asia/Seoul');
    await launch();
    expect(screen.getByText('Tuesday, May 21')).toBeVisible();
    flyTo(zone);
    await leaveFor(1000);
    expect(screen.getByText('Monday, May 20')).toBeVisible();
    await writeNote('Landed');
    const [{dayKey, createdAt}] = await storedNotes();
    expect([dayKey, createdAt.slice(0, 16), createdAt.slice(-6)]).toEqual([
      '2024-05-20',
      clock,
      offset,
    ]);
  },
);

test('midnight comes by the new zone', async () => {
  jest.setSystemTime(new Date('2024-05-21T09:59:50Z'));
  flyTo('Pacific/Honolulu');
  await launch();
  expect(screen.getByText('Monday, May 20')).toBeVisible();
  await wait(11_000);
  expect(screen.getByText('Tuesday, May 21')).toBeVisible();
});
