import { screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal, trip } from '../support/appFixture';
import { findButton, goBack, openTab, openTrip, pressButton, submitSearch } from '../support/userActions';

beforeEach(() => phone.launchApp());

test('an unknown code shows "Trip not found"', async () => {
  await submitSearch({ ctg: '10100029999' });

  expect(await screen.findByText('Trip not found')).toBeOnTheScreen();
});

test('a number that the trip does not list shows the mismatch message', async () => {
  await submitSearch({ taxpayerId: '20-12345678-6' });

  expect(await screen.findByText('The taxpayer number does not match this trip')).toBeOnTheScreen();
});

test('a refused search is not added to the recent searches', async () => {
  await submitSearch({ ctg: '10100029999' });
  await screen.findByText('Trip not found');

  expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
});

test('a rate-limited search says to wait', async () => {
  await server.addFault({ route: 'GET /trips', kind: 'error', code: 'rate_limited' });

  await submitSearch();

  expect(await screen.findByText('Wait a minute and try again.')).toBeOnTheScreen();
});

test('pasted identifiers with labels find the trip', async () => {
  await openTrip({ taxpayerId: 'CUIT: 20–28.765.432/5', ctg: 'CTG: 010100020003' });

  expect(screen.getByText('CTG 10100020003')).toBeOnTheScreen();
});

test('an invalid code does not block a search by plate', async () => {
  await submitSearch({ ctg: '123' });
  await screen.findByText('Enter the 11 digits of the traceability code.');

  await openTrip({ plate: 'AB123CD' });

  expect(screen.getByText('CTG 10100020003')).toBeOnTheScreen();
});

test('a recent search opens its trip after a restart', async () => {
  await openTrip({ plate: 'AB123CD' });
  await phone.restartApp();

  await pressButton('AB 123 CD');

  expect(await screen.findByText('CTG 10100020003')).toBeOnTheScreen();
});

test('a recent plate finds the newest trip of that truck', async () => {
  await openTrip({ plate: 'AB123CD' });
  await goBack();
  await terminal.closeTrip(trip);
  const newTrip = await terminal.createOtherTrip({ plate: 'AB123CD' });

  await pressButton('AB 123 CD');

  expect(await screen.findByText(`CTG ${newTrip.ctg}`)).toBeOnTheScreen();
});

test('Retry repeats a search that timed out', async () => {
  phone.requestTimeoutMs = 3_000;
  await phone.restartApp();
  await server.suspendRoute('GET /trips');
  await submitSearch();
  await screen.findByText('Service slow, try again');
  await server.clearFaults();

  await pressButton('Retry');

  expect(await screen.findByText('CTG 10100020003')).toBeOnTheScreen();
});

describe('with two assigned trips', () => {
  beforeEach(async () => {
    await bookTrip('14:00', '16:00');
    const laterTrip = await terminal.createOtherTrip({ driverName: 'Lucía Núñez' });
    await terminal.createBooking(laterTrip, await terminal.createSlot('18:00', '20:00'));
    for (const { ctg } of [trip, laterTrip]) {
      await openTrip({ ctg });
      await screen.findByText('Saved on this phone for the gate');
      await goBack();
    }
  });

  test('the soonest is the next slot', async () => {
    expect(await findButton('Next slot · today')).toHaveTextContent(/14:00–16:00/);
  });

  test('the next slot follows a change made elsewhere', async () => {
    await phone.quitApp();
    await bookTrip('16:00', '18:00');

    await phone.launchApp();

    expect(await findButton('16:00–18:00')).toHaveTextContent(/Next slot/);
  });

  test('a saved slot that is no longer fresh shows its age', async () => {
    await server.setClock('2027-03-09T09:00:00-03:00');

    await phone.restartApp();

    await waitFor(() =>
      expect(screen.getByRole('button', { name: '18:00–20:00' })).toHaveTextContent(/Last updated 08:00/),
    );
  });

  test('the later one opens from the saved slots', async () => {
    await pressButton('18:00–20:00');

    expect(await screen.findByText('Lucía Núñez')).toBeOnTheScreen();
  });

  test('a confirmed Clear leaves no taxpayer number, plate or file on the phone', async () => {
    await openTab('History');
    await screen.findByText('Booked today');
    await openTab('Search');

    await pressButton('Clear');
    await pressButton('Clear saved data');

    await waitFor(() => expect([...phone.storedValues.values()].join()).not.toMatch(/20287654325|AB123CD/));
    expect(phone.files.size).toBe(0);
  });

  test('an abandoned Clear removes nothing', async () => {
    await pressButton('Clear');
    await pressButton('Back');

    expect(screen.getByText('Recent searches')).toBeOnTheScreen();
    expect(phone.files.size).toBe(2);
  });
});
