const { defineRequestStates, test } = require('./gallery');
const { OTHER_TAXPAYER_ID } = require('../support/TestTerminal');

defineRequestStates('GET /trips', (app) => app.submitSearch());

test('first launch', async ({ strings, saveScreenshot }) => {
  await saveScreenshot(strings.search.title);
});

test('next slot and recent searches', async ({ app, terminal, slots, bookTrip, strings, saveScreenshot }) => {
  await bookTrip();
  for (const plate of ['AE907TR', 'KLM482', 'AD551GH']) {
    await terminal.createBooking(await terminal.createOtherTrip({ plate }), slots['18:00']);
    await app.openTrip({ idType: 'plate', idValue: plate });
    await app.goBack();
  }
  await app.openTrip();
  await app.goBack();
  await saveScreenshot(strings.search.recent);
});

test('invalid fields', async ({ app, strings, saveScreenshot }) => {
  await app.submitSearch({ taxpayerId: '20-12345678-0', idValue: '1010002' });
  await saveScreenshot(strings.search.ctg.invalid);
});

test('invalid plate', async ({ app, strings, saveScreenshot }) => {
  await app.submitSearch({ idType: 'plate', idValue: 'AB12' });
  await saveScreenshot(strings.search.plate.invalid);
});

test('not found', async ({ app, strings, saveScreenshot }) => {
  await app.submitSearch({ idValue: '10100029999' });
  await saveScreenshot(strings.errors.trip_not_found.title);
});

test('taxpayer mismatch', async ({ app, strings, saveScreenshot }) => {
  await app.submitSearch({ taxpayerId: OTHER_TAXPAYER_ID });
  await saveScreenshot(strings.errors.taxpayer_mismatch.title);
});

test('rate limited', async ({ app, server, strings, saveScreenshot }) => {
  await server.addFault({ route: 'GET /trips', kind: 'error', code: 'rate_limited' });
  await app.submitSearch();
  await saveScreenshot(strings.errors.rate_limited.title);
});

test('offline', async ({ app, strings, saveScreenshot }) => {
  await app.goOffline();
  await app.submitSearch();
  await saveScreenshot(strings.search.notSaved.title);
});

test('clear', async ({ app, strings, saveScreenshot }) => {
  await app.openTrip();
  await app.goBack();
  await app.pressButton(strings.search.clear.open);
  await saveScreenshot(strings.search.clear.title);
});
