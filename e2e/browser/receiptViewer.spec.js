const { buildViewerHtml } = require('@arribo/mobile/src/screens/receipt/viewerHtml');
const decodeQrCode = require('jsqr');
const { PNG } = require('pngjs');

const { expect, test } = require('../support/playwright');
const { TAXPAYER_ID } = require('../support/TestTerminal');

test.use({ offline: true });

/** Loads the viewer as the phone's WebView does, and resolves to the message that it posts. */
async function renderPdf(page, pdf) {
  await page.evaluate(() => {
    window.viewerResult = new Promise((resolve) => (window.ReactNativeWebView = { postMessage: resolve }));
  });
  await page.setContent(buildViewerHtml(pdf.toString('base64')));
  return page.evaluate(() => window.viewerResult);
}

let booking;
let pdf;

test.beforeEach(async ({ server, terminal }) => {
  booking = await terminal.createBooking(await terminal.createTrip(), await terminal.createSlot('14:00', '16:00'));
  const response = await server.http.get(`/bookings/${booking.id}/receipt`, {
    params: { taxpayerId: TAXPAYER_ID },
    responseType: 'arraybuffer',
  });
  pdf = response.data;
});

test('the QR code on screen decodes to the receipt number', async ({ page }) => {
  await renderPdf(page, pdf);

  const { data, width, height } = PNG.sync.read(await page.screenshot());

  expect(decodeQrCode(new Uint8ClampedArray(data), width, height).data).toBe(booking.receiptNumber);
});

test('the viewer renders without any request', async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  expect(await renderPdf(page, pdf)).toBe('rendered');
  expect(requestedUrls).toEqual([]);
});

test("screen readers get the receipt's text", async ({ page }) => {
  await renderPdf(page, pdf);

  await expect(page.getByRole('img')).toHaveAccessibleName(/14:00–16:00.*Martín Acuña/);
});

test('a corrupt PDF is reported', async ({ page }) => {
  expect(await renderPdf(page, pdf.subarray(0, 100))).toBe('failed');
});
