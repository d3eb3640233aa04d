const { defineRequestStates, test } = require('./gallery');

async function submitCancellation(app) {
  await app.pressText(app.strings.cancel.reasons.weather);
  await app.pressButton(app.strings.cancel.submit);
}

async function enterNote(app, note) {
  await app.pressText(app.strings.cancel.reasons.other);
  await app.fillField(app.strings.cancel.noteLabel, note);
}

test.beforeEach(async ({ app, bookTrip, strings }) => {
  await bookTrip();
  await app.openTrip();
  await app.pressButton(strings.trip.cancel);
});

defineRequestStates('POST /bookings/{id}/cancel', submitCancellation);

test('no reason yet', async ({ strings, saveScreenshot }) => {
  await saveScreenshot(strings.cancel.question);
});

test('note too short', async ({ app, strings, saveScreenshot }) => {
  await enterNote(app, 'No');
  await app.pressButton(strings.cancel.submit);
  await saveScreenshot(strings.cancel.noteTooShort.replace('{{min}}', '5'));
});

test('discard note', async ({ app, strings, saveScreenshot }) => {
  await enterNote(app, 'Ruta 9');
  await app.goBack();
  await saveScreenshot(strings.cancel.discard.title);
});

test('too close to start', async ({ app, server, strings, saveScreenshot }) => {
  await server.setClock('2027-03-09T13:20:00-03:00');
  await submitCancellation(app);
  await saveScreenshot(strings.errors.cancellation_cutoff.title);
});

test('offline', async ({ app, strings, saveScreenshot }) => {
  await app.goOffline();
  await saveScreenshot(strings.errors.offline.title);
});
