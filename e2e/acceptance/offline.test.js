import { screen, waitFor } from '@testing-library/react-native';

import { phone, server, terminal } from '../support/appFixture';
import { CTG, OTHER_TAXPAYER_ID } from '../support/TestTerminal';
import {
  bookSlot,
  cancelSlot,
  findButton,
  goBack,
  isPreviewing,
  openTab,
  openTrip,
  pressButton,
  submitSearch,
} from '../support/userActions';

const RECEIPT_ROUTE = 'GET /bookings/{id}/receipt';

async function restartOffline() {
  await phone.setOnline(false);
  await phone.restartApp();
}

let assignedPdf;

beforeEach(async () => {
  await terminal.createSlot('14:00', '16:00');
  await terminal.createSlot('16:00', '18:00');
  await phone.launchApp();
  await openTrip();
  await bookSlot('14:00–16:00');
  await screen.findByText('Saved on this phone for the gate');
  [assignedPdf] = phone.files.values();
});

test('Search shows the offline banner', async () => {
  await restartOffline();

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('the trip opens read-only, with its age', async () => {
  await restartOffline();

  await pressButton('Next slot · today');

  expect(await screen.findByText('Offline – last updated 08:00')).toBeOnTheScreen();
  expect(await findButton('Change slot')).toBeDisabled();
  expect(await findButton('Cancel slot')).toBeDisabled();
});

test('the receipt opens', async () => {
  await restartOffline();

  await pressButton(CTG);
  await pressButton('Receipt');

  expect(await isPreviewing(assignedPdf)).toBe(true);
});

test('a search by plate finds the saved trip', async () => {
  await restartOffline();

  await openTrip({ plate: 'AB123CD' });

  expect(screen.getByText('14:00–16:00')).toBeOnTheScreen();
});

test('a search with another taxpayer number does not find the saved trip', async () => {
  await restartOffline();

  await submitSearch({ taxpayerId: OTHER_TAXPAYER_ID });

  expect(await screen.findByText('This trip is not saved on this phone')).toBeOnTheScreen();
});

test('the trip opens when the phone reports a connection but requests fail', async () => {
  await server.addFault({ kind: 'disconnect' });
  await phone.restartApp();

  await pressButton(CTG);

  expect(await screen.findByText('Showing what was saved. Last updated 08:00.')).toBeOnTheScreen();
});

test('after a cancellation, the stamped receipt opens instead of the valid one', async () => {
  await cancelSlot();
  await waitFor(() => expect(phone.receiptStorage.writeFile).toHaveBeenCalledTimes(2));
  await restartOffline();

  await pressButton(CTG);
  await pressButton('Receipt');

  expect(await isPreviewing(assignedPdf)).toBe(false);
});

test('a cancelled booking whose stamped receipt never arrived shows a warning and cannot be shared', async () => {
  await server.addFault({ route: RECEIPT_ROUTE, kind: 'disconnect' });
  await cancelSlot();
  await screen.findByText('Slot cancelled');
  await restartOffline();

  await pressButton(CTG);
  await pressButton('Receipt');

  expect(await screen.findByText('Outdated copy. Status now: Cancelled')).toBeOnTheScreen();
  expect(await findButton('Download / Share')).toBeDisabled();
});

test('after a change, the saved history leads to a warning on the old receipt', async () => {
  await goBack();
  await openTab('History');
  await screen.findByText('Booked today');
  await openTab('Search');
  await openTrip();
  await bookSlot('16:00–18:00');
  await screen.findByText('Slot changed');
  await restartOffline();

  await openTab('History');
  await pressButton('14:00–16:00');

  expect(await screen.findByText('Outdated copy. Status now: Replaced')).toBeOnTheScreen();
});
