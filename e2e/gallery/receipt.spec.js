const { defineRequestStates, test } = require('./gallery');

const RECEIPT_ROUTE = 'GET /bookings/{id}/receipt';

async function openReceipt(app) {
  await app.openTrip();
  await app.openReceipt();
}

async function makeStorageFail(page, methodName) {
  await page.evaluate((name) => {
    globalThis.arribo.receiptStorage[name] = () => Promise.reject(new Error(`${name} failed`));
  }, methodName);
}

let booking;
test.beforeEach(async ({ bookTrip }) => {
  booking = await bookTrip();
});

defineRequestStates(RECEIPT_ROUTE, openReceipt);

test('assigned', async ({ app, strings, saveScreenshot }) => {
  await openReceipt(app);
  await saveScreenshot(strings.receipt.saved);
});

test('cancelled', async ({ app, terminal, strings, saveScreenshot }) => {
  await terminal.cancelBooking(booking);
  await openReceipt(app);
  await saveScreenshot(strings.receipt.saved);
});

test('completed', async ({ app, terminal, strings, saveScreenshot }) => {
  await terminal.completeBooking(booking);
  await openReceipt(app);
  await saveScreenshot(strings.receipt.saved);
});

test('replaced', async ({ app, terminal, trip, slots, strings, saveScreenshot }) => {
  await app.openTrip();
  await terminal.createBooking(trip, slots['18:00']);
  await app.goBack();
  await app.openTab('History');
  await app.pressText(strings.status.replaced);
  await saveScreenshot(strings.receipt.saved);
});

test('saved copy offline', async ({ app, strings, saveScreenshot }) => {
  await openReceipt(app);
  await app.waitForText(strings.receipt.saved);
  await app.goOffline();
  await saveScreenshot(/– (downloaded )?08:00$/);
});

test('outdated copy', async ({ app, server, terminal, strings, saveScreenshot }) => {
  await app.openTrip();
  await app.waitForText(strings.trip.receipt.saved);
  await terminal.cancelBooking(booking);
  await server.addFault({ route: RECEIPT_ROUTE, kind: 'disconnect' });
  await app.openReceipt();
  await saveScreenshot(strings.common.retry);
});

test('not saved and offline', async ({ app, server, strings, saveScreenshot }) => {
  await server.addFault({ route: RECEIPT_ROUTE, kind: 'disconnect' });
  await openReceipt(app);
  await app.goOffline();
  await saveScreenshot(strings.receipt.notSaved);
});

test('save failed', async ({ app, page, strings, saveScreenshot }) => {
  await makeStorageFail(page, 'writeFile');
  await openReceipt(app);
  await saveScreenshot(strings.receipt.saveFailed.title);
});

test('share failed', async ({ app, page, strings, saveScreenshot }) => {
  await makeStorageFail(page, 'shareFile');
  await openReceipt(app);
  await app.pressButton(strings.receipt.share);
  await saveScreenshot(strings.receipt.shareFailed.title);
});

test('preview failed', async ({ app, page, strings, saveScreenshot }) => {
  await page.route('**/receipt?*', async (route) => route.fulfill({ response: await route.fetch(), body: '%PDF-' }));
  await openReceipt(app);
  await saveScreenshot(strings.receipt.previewFailed.title);
});
