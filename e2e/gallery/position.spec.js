const { test } = require('./gallery');

test.beforeEach(({ app }) => app.openPosition());

test('at origin', async ({ saveScreenshot }) => {
  await saveScreenshot('08:30');
});

test('on the way', async ({ app, saveScreenshot }) => {
  await app.enterDistance('240');
  await saveScreenshot('12:00');
});

test('days away', async ({ app, saveScreenshot }) => {
  await app.enterDistance('3000');
  await saveScreenshot('10:00');
});

test('invalid distance', async ({ app, strings, saveScreenshot }) => {
  await app.enterDistance('3500');
  await app.pressButton(strings.position.continue);
  await saveScreenshot(/3000\.$/);
});

test('offline', async ({ app, strings, saveScreenshot }) => {
  await app.goOffline();
  await saveScreenshot(strings.errors.offline.title);
});
