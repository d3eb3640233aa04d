const { defineRequestStates, test } = require('./gallery');

defineRequestStates('GET /terminals/{id}/slots', (app) => app.openSlotPicker());

test('list', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.waitUntilLive();
  await saveScreenshot(strings.slotPicker.live);
});

test('current slot', async ({ app, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await app.openSlotPicker('50');
  await app.waitUntilLive();
  await saveScreenshot(strings.slotPicker.live);
});

test('day closed', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.pressText('14');
  await saveScreenshot(strings.slotPicker.dayStatus.closed);
});

test('day full', async ({ app, terminal, strings, saveScreenshot }) => {
  await terminal.createOtherBookings(await terminal.createSlot('08:00', '10:00', { date: '2027-03-14', capacity: 1 }));
  await app.openSlotPicker();
  await app.pressText('14');
  await saveScreenshot(strings.slotPicker.dayStatus.full);
});

test('day out of reach', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker('1500');
  await saveScreenshot(strings.slotPicker.dayStatus.unreachable);
});

test('nothing all week', async ({ app, server, strings, saveScreenshot }) => {
  await server.setClock('2027-03-16T08:00:00-03:00');
  await app.openSlotPicker();
  await saveScreenshot(strings.slotPicker.emptyWeek.title);
});

test('confirm a booking', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.pressText('14:00–16:00');
  await saveScreenshot(strings.slotPicker.confirm.bookTitle);
});

test('confirm a change', async ({ app, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  await app.openSlotPicker();
  await app.pressText('16:00–18:00');
  await saveScreenshot(strings.slotPicker.confirm.changeTitle);
});

test('confirming', async ({ app, server, saveScreenshot }) => {
  await app.openSlotPicker();
  await server.suspendRoute('POST /bookings');
  await app.confirmSlot('14:00–16:00');
  await saveScreenshot();
});

test('confirmation timeout', async ({ app, server, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await server.suspendRoute('POST /bookings');
  await app.confirmSlot('14:00–16:00');
  await saveScreenshot(strings.errors.timeout.title);
});

test('slot taken', async ({ app, terminal, slots, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.pressText('12:00–14:00');
  await terminal.createOtherBookings(slots['12:00']);
  await app.pressButton(strings.slotPicker.confirm.submit);
  await saveScreenshot(strings.errors.slot_unavailable.title);
});

test('offline', async ({ app, strings, saveScreenshot }) => {
  await app.openSlotPicker();
  await app.waitForText('14:00–16:00');
  await app.goOffline();
  await saveScreenshot(strings.slotPicker.offline);
});
