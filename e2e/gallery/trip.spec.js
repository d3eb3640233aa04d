const { test } = require('./gallery');

test('no slot', async ({ app, strings, saveScreenshot }) => {
  await app.openTrip();
  await saveScreenshot(strings.trip.noSlot.title);
});

for (const [title, time] of Object.entries({
  assigned: '08:00',
  'inside cutoff': '13:20',
  'in progress': '14:45',
  ended: '16:30',
})) {
  test(title, async ({ app, server, bookTrip, strings, saveScreenshot }) => {
    await bookTrip();
    await server.setClock(`2027-03-09T${time}:00-03:00`);
    await app.openTrip();
    await saveScreenshot(strings.trip.receipt.saved);
  });
}

test('booked toast', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.confirmSlot('14:00–16:00');
  await saveScreenshot(strings.trip.toast.booked);
});

test('cancelled', async ({ app, terminal, bookTrip, strings, saveScreenshot }) => {
  await terminal.cancelBooking(await bookTrip());
  await app.openTrip();
  await saveScreenshot(strings.status.cancelled);
});

test('completed', async ({ app, server, terminal, bookTrip, strings, saveScreenshot }) => {
  const booking = await bookTrip();
  await server.setClock('2027-03-09T15:12:00-03:00');
  await terminal.completeBooking(booking);
  await app.openTrip();
  await saveScreenshot(strings.status.completed);
});

test('closed', async ({ app, terminal, trip, strings, saveScreenshot }) => {
  await terminal.closeTrip(trip);
  await app.openTrip();
  await saveScreenshot(strings.errors.trip_closed.title);
});

test('closed with a booking', async ({ app, terminal, trip, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await terminal.closeTrip(trip);
  await app.openTrip();
  await saveScreenshot(strings.trip.cancelledByTerminal);
});

test('changed by someone else', async ({ app, bookTrip, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await bookTrip();
  await app.confirmSlot('16:00–18:00');
  await saveScreenshot(strings.trip.receipt.saved);
});

test('offline', async ({ app, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await app.openTrip();
  await app.waitForText(strings.trip.receipt.saved);
  await app.goOffline();
  await saveScreenshot(strings.trip.offline);
});

test('refresh failed', async ({ app, server, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await app.openTrip();
  await app.goBack();
  await server.addFault({ route: 'GET /trips/{id}', kind: 'error', code: 'service_unavailable' });
  await app.pressText('14:00–16:00');
  await saveScreenshot(strings.errors.server_error.title);
});

test('crash', async ({ app, page, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await page.route('**/trips?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), terminal: null } });
  });
  await app.submitSearch();
  await saveScreenshot(strings.crash.title);
});
