const { expect, test } = require('../support/playwright');

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(({ server }) => server.reset({ seed: true }));

test('the sample trip can be booked, changed and cancelled', async ({ app }) => {
  await app.openSlotPicker('240');
  await app.confirmSlot('14:00–16:00');
  await app.waitForText('Slot booked');

  await app.pressButton('Change slot');
  await app.pressButton('Continue');
  await app.confirmSlot('16:00–18:00');
  await app.waitForText('Slot changed');

  await app.pressButton('Cancel slot');
  await app.pressText('Weather');
  await app.pressButton('Confirm cancellation');

  await expect(app.getText('Slot cancelled')).toBeVisible();
});

test('the slot picker scrolls to the first reachable slot', async ({ app }) => {
  await app.openSlotPicker('900');

  await expect(app.getText('First you can reach')).toBeInViewport();
});

test('a booking shows its alert, which opens the trip', async ({ app }) => {
  await app.openTab('Alerts');
  await app.followTaxpayerId();
  await app.waitForText('Alerts on');
  await app.openTab('Search');
  await app.openSlotPicker('240');
  await app.confirmSlot('14:00–16:00');
  await app.pressText('Receipt');

  await app.pressText('New slot: Terminal Río Claro, 9 Mar 2027 14:00–16:00, plate AB123CD');

  await expect(app.getText('CTG 10100020003')).toBeVisible();
});
