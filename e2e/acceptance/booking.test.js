import { act, fireEvent, screen } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal, trip } from '../support/appFixture';
import {
  bookSlot,
  cancelSlot,
  fillField,
  findButton,
  goBack,
  openSlotPicker,
  openTrip,
  pressButton,
  selectOption,
  submitSearch,
} from '../support/userActions';

beforeEach(() => phone.launchApp());

describe('booking', () => {
  let slot;

  beforeEach(async () => {
    slot = await terminal.createSlot('14:00', '16:00', { capacity: 1 });
    await openTrip();
  });

  test('a double tap on Confirm sends one request', async () => {
    await openSlotPicker();
    await pressButton('14:00–16:00');
    const confirmButton = await findButton('Confirm');

    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await screen.findByText('Slot booked');

    expect(await server.listRequests('POST /bookings')).toHaveLength(1);
  });

  test('Retry after a lost response shows the booking that was made', async () => {
    await server.addFault({ route: 'POST /bookings', kind: 'lost_response', count: 1 });
    await bookSlot('14:00–16:00');

    await pressButton('Retry');

    expect(await screen.findByText('Slot booked')).toBeOnTheScreen();
    expect(await terminal.getSlot(slot)).toMatchObject({ booked: 1 });
  });

  test('going back after a lost response shows the booking that was made', async () => {
    await server.addFault({ route: 'POST /bookings', kind: 'lost_response' });
    await bookSlot('14:00–16:00');
    await findButton('Retry');

    await pressButton('Back');
    await goBack();
    await goBack();

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('a booking made meanwhile by someone else is shown, not overwritten', async () => {
    await bookTrip('18:00', '20:00');

    await bookSlot('14:00–16:00');

    expect(await screen.findByText('Someone else changed this booking')).toBeOnTheScreen();
    expect(await screen.findByText('18:00–20:00')).toBeOnTheScreen();
  });

  test('a trip closed meanwhile is shown as closed', async () => {
    await terminal.closeTrip(trip);

    await bookSlot('14:00–16:00');

    expect(await screen.findByText('This trip is closed')).toBeOnTheScreen();
  });

  test('going back after booking leaves the finished flow', async () => {
    await bookSlot('14:00–16:00');
    await screen.findByText('Slot booked');

    await goBack();

    expect(screen.getByText('Find your trip')).toBeOnTheScreen();
  });

  test('Confirm is disabled while offline', async () => {
    await openSlotPicker();
    await pressButton('14:00–16:00');

    await phone.setOnline(false);

    expect(await findButton('Confirm')).toBeDisabled();
  });

  test('only the lookup, the slots and the booking requests block the user', async () => {
    await phone.restartApp();
    for (const route of ['GET /trips/{id}', 'GET /terminals/{id}/slots/live', 'GET /bookings/{id}/receipt']) {
      await server.suspendRoute(route);
    }
    const earlierRequestCount = (await server.listRequests()).length;

    await submitSearch();
    await bookSlot('14:00–16:00');
    await screen.findByText('Assigned');

    const answeredRequests = (await server.listRequests())
      .slice(earlierRequestCount)
      .filter(({ status }) => status > 0);
    expect(answeredRequests.map(({ route }) => route)).toEqual([
      'GET /trips',
      'GET /terminals/{id}/slots',
      'POST /bookings',
    ]);
  });
});

describe('changing and cancelling', () => {
  beforeEach(async () => {
    await bookTrip('14:00', '16:00');
    await terminal.createSlot('16:00', '18:00');
    await openTrip();
  });

  test('a refused change leaves the saved booking as it was', async () => {
    await server.addFault({ route: 'POST /bookings', kind: 'error', code: 'slot_unavailable' });
    await bookSlot('16:00–18:00');
    await screen.findByText('Slot no longer available');

    await phone.setOnline(false);
    await goBack();
    await goBack();

    expect(screen.getByText('14:00–16:00')).toBeOnTheScreen();
    expect(screen.getByText('Assigned')).toBeOnTheScreen();
  });

  test('cancelling needs a reason', async () => {
    await pressButton('Cancel slot');

    expect(await findButton('Confirm cancellation')).toBeDisabled();
  });

  test('a note over 200 characters is refused and kept', async () => {
    const note = 'a'.repeat(201);
    await pressButton('Cancel slot');
    await selectOption('Other');
    await fillField('What happened?', note);

    await pressButton('Confirm cancellation');

    expect(await screen.findByText('Write at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(note);
  });

  test('going back with a typed note asks first', async () => {
    await pressButton('Cancel slot');
    await selectOption('Other');
    await fillField('What happened?', 'Road closed');

    await goBack();
    await pressButton('Leave');

    expect(await screen.findByText('Assigned')).toBeOnTheScreen();
  });

  test('going back is ignored while the cancellation is being sent', async () => {
    await server.suspendRoute('POST /bookings/{id}/cancel');
    await cancelSlot();

    await goBack();

    expect(screen.getByText('Why are you cancelling?')).toBeOnTheScreen();
  });

  test('Retry after a lost response shows the cancellation', async () => {
    await server.addFault({ route: 'POST /bookings/{id}/cancel', kind: 'lost_response', count: 1 });
    await cancelSlot();

    await pressButton('Retry');

    expect(await screen.findByText('Slot cancelled')).toBeOnTheScreen();
  });

  test('a cancellation refused by the cut-off offers Change slot', async () => {
    await server.setClock('2027-03-09T13:20:00-03:00');
    await cancelSlot();
    await screen.findByText('Too close to slot start');

    await bookSlot('16:00–18:00');

    expect(await screen.findByText('Slot changed')).toBeOnTheScreen();
  });

  test('a cancelled trip can book again', async () => {
    await cancelSlot();
    await screen.findByText('Slot cancelled');

    await bookSlot('16:00–18:00');

    expect(await screen.findByText('Slot booked')).toBeOnTheScreen();
  });
});
