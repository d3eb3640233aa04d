const path = require('node:path');

const { expect, test: appTest } = require('../support/playwright');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const LONG_NAMES = {
  product: 'Girasol alto oleico certificado, cosecha 2026/2027, a granel',
  carrierName:
    'Cooperativa de Provisión de Servicios para Transportistas de Cereales y Oleaginosas de Villa Gobernador Gálvez Limitada',
  driverName: 'María de los Ángeles Guadalupe Fernández Etcheverry de Rodríguez Larrañaga',
};

const SLOT_CAPACITIES = {
  '08:00': 3,
  '10:00': 6,
  '12:00': 1,
  '14:00': 7,
  '16:00': 12,
  '18:00': 9,
  '20:00': 2,
  '22:00': 20,
};
const OPEN_DATES = ['2027-03-09', '2027-03-10', '2027-03-11', '2027-03-12', '2027-03-13', '2027-03-15'];

const test = appTest.extend({
  trip: [
    ({ terminal, hasLongNames }, provideFixture) =>
      terminal.createTrip(hasLongNames ? LONG_NAMES : {}).then(provideFixture),
    { auto: true },
  ],

  /** Publishes a week without its Sunday, and provides today's slots by start time. */
  slots: [
    async ({ terminal }, provideFixture) => {
      const daySlots = Object.entries(SLOT_CAPACITIES).map(([start, capacity]) => ({
        start,
        end: `${parseInt(start, 10) + 2}:00`,
        capacity,
      }));
      const slots = await terminal.createSlots(
        OPEN_DATES.flatMap((date) => daySlots.map((slot) => ({ ...slot, date }))),
      );
      await provideFixture(Object.fromEntries(slots.slice(0, daySlots.length).map((slot) => [slot.start, slot])));
    },
    { auto: true },
  ],

  bookTrip: ({ terminal, trip, slots }, provideFixture) =>
    provideFixture(() => terminal.createBooking(trip, slots['14:00'], { positionMode: 'en_route', kmRemaining: 240 })),

  strings: ({ app }, provideFixture) => provideFixture(app.strings),

  /** Waits for `expectedText`, or else for a loading indicator, and saves screenshots/<variant>/<file>-<test title>.png. */
  saveScreenshot: async ({ app, page }, provideFixture, { project, title, titlePath: [specFileName] }) => {
    const fileName = `${path.basename(specFileName, '.spec.js')}-${title.replaceAll(/\W+/g, '-')}.png`;
    await provideFixture(async (expectedText) => {
      if (expectedText) {
        await app.waitForText(expectedText);
        await app.waitUntilLoaded();
      } else {
        await expect(page.getByRole('progressbar').first()).toBeVisible();
      }
      await waitForStableImage(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name.replace('gallery-', ''), fileName) });
    });
  },
});

async function waitForStableImage(page) {
  const takeImage = () => page.screenshot({ animations: 'disabled', scale: 'css' });
  await expect.poll(async () => (await takeImage()).equals(await takeImage())).toBe(true);
}

/** Defines the loading, timeout and server error states of the request to `route` that `sendRequest` causes. */
function defineRequestStates(route, sendRequest) {
  test('loading', async ({ app, server, saveScreenshot }) => {
    await server.suspendRoute(route);
    await sendRequest(app);
    await saveScreenshot();
  });

  test('timeout', async ({ app, server, strings, saveScreenshot }) => {
    await server.suspendRoute(route);
    await sendRequest(app);
    await saveScreenshot(strings.errors.timeout.title);
  });

  test('server error', async ({ app, server, strings, saveScreenshot }) => {
    await server.addFault({ route, kind: 'error', code: 'service_unavailable' });
    await sendRequest(app);
    await saveScreenshot(strings.errors.server_error.title);
  });
}

module.exports = { defineRequestStates, test };
