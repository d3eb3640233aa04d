import { screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal, trip, waitForNotification } from '../support/appFixture';
import {
  bookSlot,
  cancelSlot,
  fillField,
  findButton,
  followTaxpayerId,
  goBack,
  openHistory,
  openSlotPicker,
  openTab,
  openTrip,
  pressButton,
  selectOption,
  submitSearch,
} from '../support/userActions';

beforeEach(() => phone.launchApp());

test('1. Invalid taxpayer number', async () => {
  await submitSearch({ taxpayerId: '20-12345678-0' });

  expect(await screen.findByText('This number is not valid. Check it for a typing mistake.')).toBeOnTheScreen();
  expect(await server.listRequests()).toEqual([]);
});

test('2. Successful lookup', async () => {
  await openTrip({ taxpayerId: '20-28765432-5', ctg: '10100020003' });

  for (const expectedText of ['Terminal Río Claro', 'Soja', 'Transportes El Ombú', 'Martín Acuña', 'AB 123 CD']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('3. Plate format', async () => {
  await openTrip({ plate: 'ab 123 cd' });
  expect(screen.getByText('CTG 10100020003')).toBeOnTheScreen();

  await goBack();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('AB123CD');
});

test('4. En-route filtering', async () => {
  await terminal.createSlot('08:00', '10:00');
  await terminal.createSlot('10:00', '12:00');
  await terminal.createSlot('12:00', '14:00');
  await openTrip();

  await openSlotPicker('240');

  expect(await findButton('08:00–10:00')).toBeDisabled();
  expect(await findButton('10:00–12:00')).toBeDisabled();
  expect(await findButton('12:00–14:00')).toBeEnabled();
});

test('5. Book a slot', async () => {
  const slot = await terminal.createSlot('14:00', '16:00', { capacity: 5 });
  await terminal.createSlot('16:00', '18:00');
  await terminal.createOtherBookings(slot, 4);
  const otherTrip = await terminal.createOtherTrip();
  await openTrip();

  await bookSlot('14:00–16:00');

  expect(await screen.findByText('Slot booked')).toBeOnTheScreen();
  expect(screen.getByText('Assigned')).toBeOnTheScreen();
  expect(await terminal.getSlot(slot)).toMatchObject({ booked: 5 });

  await goBack();
  await openTrip({ ctg: otherTrip.ctg });
  await openSlotPicker();
  await screen.findByText('Live');
  expect(screen.queryByText('14:00–16:00')).not.toBeOnTheScreen();
});

test('6. Race for a slot', async () => {
  const slot = await terminal.createSlot('14:00', '16:00', { capacity: 1 });
  await terminal.createSlot('16:00', '18:00');
  await openTrip();
  await openSlotPicker();
  await screen.findByText('Live');
  await pressButton('14:00–16:00');

  const otherBooking = await terminal.createBooking(await terminal.createOtherTrip(), slot);
  await pressButton('Confirm');

  expect(otherBooking.status).toBe('assigned');
  expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('14:00–16:00')).not.toBeOnTheScreen());
  expect(screen.getByText('16:00–18:00')).toBeOnTheScreen();
});

test('7. Change a slot', async () => {
  await bookTrip('14:00', '16:00');
  await terminal.createSlot('16:00', '18:00');
  await openTrip();

  await bookSlot('16:00–18:00');
  await screen.findByText('Slot changed');
  await goBack();
  await openTab('History');

  expect(await findButton('14:00–16:00')).toHaveTextContent(/Replaced/);
  expect(await findButton('16:00–18:00')).toHaveTextContent(/Assigned/);
});

test('8. Cancel with "Other"', async () => {
  await bookTrip('11:00', '12:00');
  await openTrip();
  await pressButton('Cancel slot');
  await selectOption('Other');

  await pressButton('Confirm cancellation');
  expect(await screen.findByText('Write at least 5 characters.')).toBeOnTheScreen();
  expect(await server.listRequests('POST /bookings/{id}/cancel')).toEqual([]);

  await fillField('What happened?', 'Driver ill');
  await pressButton('Confirm cancellation');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(await terminal.getCurrentBooking(trip)).toMatchObject({ status: 'cancelled', cancelNote: 'Driver ill' });
});

test('9. Cancellation cut-off', async () => {
  await bookTrip('08:40', '10:00');
  await openTrip();

  await cancelSlot();

  expect(await screen.findByText('Too close to slot start')).toBeOnTheScreen();
  expect(await terminal.getCurrentBooking(trip)).toMatchObject({ status: 'assigned' });
});

test('10. History filter and offline', async () => {
  for (const date of ['2027-03-01', '2027-03-20']) {
    await server.setClock(`${date}T08:00:00-03:00`);
    await terminal.createOtherBookings(await terminal.createSlot('14:00', '16:00', { date }));
  }
  await openHistory();
  await screen.findByText('Mon 1 Mar');

  await pressButton('Dates');
  await pressButton('10 Mar 2027');
  await pressButton('31 Mar 2027');
  await pressButton('Show bookings');
  expect(await screen.findByText('Sat 20 Mar')).toBeOnTheScreen();
  expect(screen.queryByText('Mon 1 Mar')).not.toBeOnTheScreen();

  await openTab('Search');
  await phone.setOnline(false);
  await openTab('History');
  expect(await screen.findByText('Offline – last updated 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Sat 20 Mar')).toBeOnTheScreen();
  expect(screen.queryByText('Mon 1 Mar')).not.toBeOnTheScreen();
});

test('11. Receipt', async () => {
  const booking = await bookTrip();
  const expectedPath = `receipts/receipt-${booking.receiptNumber}.pdf`;
  await openTrip();

  await pressButton('Receipt');
  await pressButton('Download / Share');

  expect(phone.receiptStorage.shareFile).toHaveBeenCalledWith(expectedPath);
  expect(phone.files.get(expectedPath).toString('latin1')).toMatch(/^%PDF-/);
});

test('12. Alert', async () => {
  await followTaxpayerId();
  await screen.findByText('Alerts on');

  await bookTrip();
  const notification = await waitForNotification();
  expect(notification.body).toBe('New slot: Terminal Río Claro, 9 Mar 2027 14:00–16:00, plate AB123CD');

  await phone.tapNotification(notification);
  expect(await screen.findByText('CTG 10100020003')).toBeOnTheScreen();
  expect(screen.getByText('14:00–16:00')).toBeOnTheScreen();
});
