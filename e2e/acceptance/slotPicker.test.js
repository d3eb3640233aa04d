import { screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal } from '../support/appFixture';
import { bookSlot, findButton, openSlotPicker, openTrip, pressButton } from '../support/userActions';

const LIVE_ROUTE = 'GET /terminals/{id}/slots/live';

beforeEach(() => phone.launchApp());

test.each(['0', '3001', '12.5'])('%s km is refused', async (kmText) => {
  await openTrip();

  await openSlotPicker(kmText);

  expect(await screen.findByText('Enter a whole number from 1 to 3000.')).toBeOnTheScreen();
});

test('changing day sends no request', async () => {
  await terminal.createSlot('06:00', '08:00', { date: '2027-03-15' });
  await openTrip();
  await openSlotPicker();

  await pressButton('Mon 15 Mar, Places available');

  expect(screen.getByText('06:00–08:00')).toBeOnTheScreen();
  expect(await server.listRequests('GET /terminals/{id}/slots')).toHaveLength(1);
});

test('a day with nothing to book offers the first day that has something', async () => {
  await terminal.createSlot('06:00', '08:00', { date: '2027-03-11' });
  await openTrip();
  await openSlotPicker();

  await pressButton('See Thu 11 Mar');

  expect(await findButton('06:00–08:00')).toBeEnabled();
});

test("the trip's own slot is marked Current even when it is full", async () => {
  await bookTrip('14:00', '16:00', { capacity: 1 });
  await openTrip();

  await openSlotPicker();

  expect(await findButton('14:00–16:00')).toHaveTextContent(/Current/);
});

describe('at 22:30 in Buenos Aires, when the server and the phone are already in the next day', () => {
  beforeEach(async () => {
    await server.setClock('2027-03-09T22:30:00-03:00');
    await terminal.createSlot('22:00', '24:00');
    await openTrip();
  });

  test("Position shows the terminal's time", async () => {
    await pressButton('Book slot');

    expect(await screen.findByLabelText('Earliest arrival 23:00')).toHaveTextContent(/22:30/);
  });

  test("today is the terminal's day", async () => {
    await bookSlot('22:00–24:00');
    await screen.findByText('Slot booked');

    expect(screen.getByText('today · Tue 9 Mar')).toBeOnTheScreen();
  });
});

test('a slot that crosses midnight can be booked after midnight', async () => {
  await terminal.createSlot('22:00', '02:00');
  await server.setClock('2027-03-10T00:30:00-03:00');
  await openTrip();

  await bookSlot('Started yesterday');

  expect(await screen.findByText('Slot booked')).toBeOnTheScreen();
});

test('a slot is greyed out when time passes and it goes out of reach', async () => {
  await terminal.createSlot('08:00', '08:35');
  await openTrip();
  await openSlotPicker();
  await screen.findByText('Live');
  expect(await findButton('08:00–08:35')).toBeEnabled();

  phone.advanceClock({ minutes: 5 });

  expect(await findButton('Too early to reach')).toBeDisabled();
});

describe('live updates', () => {
  let slot;

  beforeEach(async () => {
    slot = await terminal.createSlot('14:00', '16:00', { capacity: 2 });
    await openTrip();
  });

  test("another truck's booking lowers the free places", async () => {
    await openSlotPicker();
    await screen.findByText('Live');

    await terminal.createOtherBookings(slot);

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
  });

  test('a slot that fills leaves the list, but not its open confirm sheet', async () => {
    await openSlotPicker();
    await screen.findByText('Live');
    await pressButton('14:00–16:00');

    await terminal.createOtherBookings(slot, 2);
    await screen.findByText('No free slots this week');

    expect(await findButton('Confirm')).toBeEnabled();
  });

  test('they stop while the app is in the background', async () => {
    await openSlotPicker();
    await screen.findByText('Live');

    await phone.setAppState('background');

    expect(screen.queryByText('Live')).not.toBeOnTheScreen();
  });

  test('without a socket the slots are listed, with no Live badge', async () => {
    await server.addFault({ route: LIVE_ROUTE, kind: 'error', code: 'service_unavailable' });

    await openSlotPicker();
    await waitFor(async () => expect(await server.listRequests(LIVE_ROUTE)).not.toEqual([]));

    expect(await findButton('14:00–16:00')).toBeEnabled();
    expect(screen.queryByText('Live')).not.toBeOnTheScreen();
  });

  test('without a socket a refusal refreshes the list', async () => {
    await server.addFault({ route: LIVE_ROUTE, kind: 'disconnect' });
    await openSlotPicker();
    await pressButton('14:00–16:00');
    await terminal.createOtherBookings(slot, 2);

    await pressButton('Confirm');

    expect(await screen.findByText('No free slots this week')).toBeOnTheScreen();
  });

  test('a failed connection is retried', async () => {
    await server.addFault({ route: LIVE_ROUTE, kind: 'disconnect', count: 1 });

    await openSlotPicker();

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });
});
