import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal } from '../support/appFixture';
import { OTHER_TAXPAYER_ID, TAXPAYER_ID } from '../support/TestTerminal';
import { fillField, findButton, openHistory, openTab, pressButton } from '../support/userActions';

const HISTORY_ROUTE = 'GET /bookings';

async function changeTaxpayerId(taxpayerId) {
  await pressButton(/Change taxpayer number|Enter a taxpayer number/);
  await fillField('Taxpayer number (CUIT)', taxpayerId);
  await pressButton('Show bookings');
}

beforeEach(async () => {
  await bookTrip();
  await phone.launchApp();
});

test('without a search, History asks for a number', async () => {
  await openTab('History');

  await changeTaxpayerId(TAXPAYER_ID);

  expect(await findButton('14:00–16:00')).toHaveTextContent(/Tue 9 Mar.*Assigned.*AB 123 CD.*Terminal Río Claro/);
});

test('a number without bookings shows the empty state', async () => {
  await openTab('History');

  await changeTaxpayerId(OTHER_TAXPAYER_ID);

  expect(await screen.findByText('No bookings in this period.')).toBeOnTheScreen();
});

test('a row opens its receipt, which opens the trip', async () => {
  await openTab('History');
  await changeTaxpayerId(TAXPAYER_ID);

  await pressButton('14:00–16:00');
  await pressButton('Trip');

  expect(await screen.findByText('Martín Acuña')).toBeOnTheScreen();
});

test('the 90-day preset reaches a booking that the default range does not', async () => {
  await server.setClock('2027-04-08T08:00:00-03:00');
  await openHistory();
  await screen.findByText('No bookings in this period.');

  await pressButton('90 days');

  expect(await screen.findByText('Booked Tue 9 Mar')).toBeOnTheScreen();
});

test('the chosen range survives leaving the tab', async () => {
  await openHistory();
  await pressButton('7 days');

  await openTab('Alerts');
  await openTab('History');

  expect(await findButton('7 days')).toBeSelected();
});

test('a range of 366 days cannot be submitted', async () => {
  await openHistory();
  await pressButton('Dates');
  for (let monthIndex = 0; monthIndex < 12; monthIndex++) await pressButton('Previous month');

  await pressButton('9 Mar 2026');

  expect(screen.getByText('366 days is too long. Choose at most 365.')).toBeOnTheScreen();
  expect(await findButton('Show bookings')).toBeDisabled();
});

test('reaching the end of the list loads the next page', async () => {
  await terminal.createOtherBookings(await terminal.createSlot('20:00', '22:00', { capacity: 50 }), 50);
  await openHistory();
  await screen.findByText('Booked today');

  fireEvent(screen.getByTestId('booking-list'), 'endReached');

  await waitFor(() => expect(screen.UNSAFE_getByProps({ testID: 'booking-list' }).props.data).toHaveLength(51));
});

test('a failed request shows an error, not an empty list', async () => {
  await server.addFault({ route: HISTORY_ROUTE, kind: 'error', code: 'service_unavailable' });

  await openHistory();

  expect(await screen.findByText('The service is having trouble')).toBeOnTheScreen();
  expect(screen.queryByText('No bookings in this period.')).not.toBeOnTheScreen();
});

describe('with a saved list', () => {
  beforeEach(async () => {
    await openHistory();
    await screen.findByText('Booked today');
  });

  test('it is shown offline after a restart', async () => {
    await phone.setOnline(false);
    await phone.restartApp();

    await openTab('History');

    expect(await screen.findByText(/^Offline – last updated .*08:00$/)).toBeOnTheScreen();
    expect(screen.getByText('14:00–16:00')).toBeOnTheScreen();
  });

  test('it is shown with its age when the phone reports a connection but requests fail', async () => {
    await server.addFault({ kind: 'disconnect' });
    await phone.restartApp();

    await openTab('History');

    expect(await screen.findByText(/Last updated .*08:00/)).toBeOnTheScreen();
    expect(screen.getByText('14:00–16:00')).toBeOnTheScreen();
  });

  test('Retry replaces it once requests succeed', async () => {
    await server.addFault({ route: HISTORY_ROUTE, kind: 'error', code: 'service_unavailable', count: 1 });
    await bookTrip('18:00', '20:00');
    await phone.restartApp();
    await openTab('History');

    await pressButton('Retry');

    expect(await screen.findByText('18:00–20:00')).toBeOnTheScreen();
  });

  test('it is never shown for another number', async () => {
    await phone.setOnline(false);

    await changeTaxpayerId(OTHER_TAXPAYER_ID);

    expect(await screen.findByText(/No history is saved for this number/)).toBeOnTheScreen();
    expect(screen.queryByText('14:00–16:00')).not.toBeOnTheScreen();
  });
});
