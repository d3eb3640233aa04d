const { defineRequestStates, test } = require('./gallery');

async function openHistory(app) {
  await app.openTrip();
  await app.goBack();
  await app.openTab('History');
}

defineRequestStates('GET /bookings', openHistory);

test('no number yet', async ({ app, strings, saveScreenshot }) => {
  await app.openTab('History');
  await saveScreenshot(strings.history.noTaxpayerId.title);
});

test('empty', async ({ app, strings, saveScreenshot }) => {
  await openHistory(app);
  await saveScreenshot(strings.history.empty.title);
});

test('offline without a saved list', async ({ app, strings, saveScreenshot }) => {
  await app.openTrip();
  await app.goBack();
  await app.goOffline();
  await app.openTab('History');
  await saveScreenshot(strings.history.notSaved);
});

test('next page', async ({ app, page, server, terminal, saveScreenshot }) => {
  await terminal.createOtherBookings(await terminal.createSlot('22:00', '24:00', { capacity: 60 }), 51);
  await openHistory(app);
  await app.waitForText('22:00–24:00');
  await server.suspendRoute('GET /bookings');
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await saveScreenshot();
});

test.describe('with bookings', () => {
  test.beforeEach(async ({ app, server, terminal, trip, slots, bookTrip }) => {
    await server.setClock('2027-03-04T10:00:00-03:00');
    const pastSlot = await terminal.createSlot('10:00', '12:00', { date: '2027-03-05' });
    await terminal.cancelBooking(
      await terminal.createBooking(await terminal.createOtherTrip({ plate: 'AE907TR' }), pastSlot),
    );
    await terminal.completeBooking(await terminal.createBooking(await terminal.createOtherTrip(), pastSlot));
    await server.setClock('2027-03-09T07:42:00-03:00');
    await terminal.createBooking(trip, slots['18:00']);
    await bookTrip();
    await openHistory(app);
    await app.waitForText('KLM 482');
  });

  test('list', async ({ strings, saveScreenshot }) => {
    await saveScreenshot(strings.status.replaced);
  });

  test('offline', async ({ app, saveScreenshot }) => {
    await app.goOffline();
    await saveScreenshot(/07:42$/);
  });

  test('changing the number', async ({ app, strings, saveScreenshot }) => {
    await app.pressButton(/20-28765432-5/);
    await saveScreenshot(strings.history.taxpayerIdSheetTitle);
  });

  test('range sheet', async ({ app, strings, saveScreenshot }) => {
    await app.pressButton(strings.history.customRange);
    await app.pressButton(/^10 mar/i);
    await app.pressButton(/^31 mar/i);
    await saveScreenshot(/^22 /);
  });

  test('custom range', async ({ app, strings, saveScreenshot }) => {
    await app.pressButton(strings.history.customRange);
    await app.pressButton(strings.history.submit);
    await saveScreenshot(/^8 feb – 9 mar$/i);
  });

  test('range too long', async ({ app, strings, saveScreenshot }) => {
    await app.pressButton(strings.history.customRange);
    for (let monthIndex = 0; monthIndex < 13; monthIndex++)
      await app.pressButton(strings.history.rangeSheet.previousMonth);
    await app.pressButton(/^10 feb/i);
    await saveScreenshot(/^393 /);
  });
});
