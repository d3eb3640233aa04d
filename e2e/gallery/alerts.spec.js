const { test } = require('./gallery');
const { OTHER_TAXPAYER_ID, TAXPAYER_ID } = require('../support/TestTerminal');

async function setPermission(page, permission) {
  await page.evaluate((value) => (globalThis.arribo.pushGateway.permission = value), permission);
}

test.beforeEach(async ({ app }) => {
  await app.openTrip();
  await app.goBack();
  await app.openTab('Alerts');
});

test('empty', async ({ strings, saveScreenshot }) => {
  await saveScreenshot(strings.alerts.follow.title);
});

test('add sheet', async ({ app, strings, saveScreenshot }) => {
  await app.pressButton(strings.alerts.add);
  await saveScreenshot(strings.alerts.follow.submit);
});

test('invalid number', async ({ app, strings, saveScreenshot }) => {
  await app.followTaxpayerId('20-12345678-0');
  await saveScreenshot(strings.taxpayerId.invalid);
});

test('permission denied', async ({ app, page, strings, saveScreenshot }) => {
  await setPermission(page, 'denied');
  await app.followTaxpayerId();
  await saveScreenshot(strings.alerts.openSettings);
});

test('unsupported device', async ({ app, page, strings, saveScreenshot }) => {
  await setPermission(page, 'unsupported');
  await app.followTaxpayerId();
  await saveScreenshot(strings.alerts.state.unsupported_device);
});

test('unavailable on the server', async ({ app, server, strings, saveScreenshot }) => {
  await server.addFault({ route: 'POST /push-subscriptions', kind: 'error', code: 'alerts_unavailable' });
  await app.followTaxpayerId();
  await saveScreenshot(strings.alerts.state.alerts_unavailable);
});

test('offline', async ({ app, strings, saveScreenshot }) => {
  await app.goOffline();
  await app.followTaxpayerId();
  await saveScreenshot(strings.alerts.state.pending);
});

test('tap for a removed number', async ({ page, strings, saveScreenshot }) => {
  await page.evaluate(() => globalThis.arribo.pushGateway.openNotification({ bookingId: 'a', subscriptionId: 'b' }));
  await saveScreenshot(strings.alerts.removedTaxpayerId.title);
});

test.describe('following a number', () => {
  test.beforeEach(async ({ app, strings }) => {
    await app.followTaxpayerId();
    await app.waitForText(strings.alerts.state.on);
  });

  test('list', async ({ app, page, server, strings, saveScreenshot }) => {
    await server.addFault({ route: 'POST /push-subscriptions', kind: 'disconnect' });
    await app.followTaxpayerId(OTHER_TAXPAYER_ID);
    await app.followTaxpayerId('20-12345678-6');
    await page.getByRole('switch', { name: /20-12345678-6/ }).click();
    await saveScreenshot(strings.alerts.state.off);
  });

  test('duplicate number', async ({ app, strings, saveScreenshot }) => {
    await app.followTaxpayerId();
    await saveScreenshot(strings.alerts.follow.duplicate);
  });

  test('remove', async ({ app, strings, saveScreenshot }) => {
    await app.pressButton(strings.alerts.remove.open.replace('{{taxpayerId}}', TAXPAYER_ID));
    await saveScreenshot(strings.alerts.remove.title);
  });

  test('trip loading after a tap', async ({ app, server, bookTrip, saveScreenshot }) => {
    await server.suspendRoute('GET /bookings/{id}');
    await bookTrip();
    await app.pressText(/AB123CD$/);
    await saveScreenshot();
  });

  test('trip offline after a tap', async ({ app, bookTrip, strings, saveScreenshot }) => {
    await bookTrip();
    await app.waitForText(/AB123CD$/);
    await app.goOffline();
    await app.pressText(/AB123CD$/);
    await saveScreenshot(strings.errors.offline.message);
  });
});
