import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal, waitForResponses } from '../support/appFixture';
import { findButton, isPreviewing, openTrip, pressButton } from '../support/userActions';

const RECEIPT_ROUTE = 'GET /bookings/{id}/receipt';

let booking;
let localPath;

beforeEach(async () => {
  booking = await bookTrip();
  localPath = `receipts/receipt-${booking.receiptNumber}.pdf`;
  await phone.launchApp();
});

test('Retry loads a receipt whose download failed', async () => {
  await server.addFault({ route: RECEIPT_ROUTE, kind: 'error', code: 'service_unavailable' });
  await openTrip();
  await pressButton('Receipt');
  await screen.findByText('The service is having trouble');
  await server.clearFaults();

  await pressButton('Retry');

  await screen.findByText('Saved on this phone. Opens without signal.');
  expect(await isPreviewing(phone.files.get(localPath))).toBe(true);
});

test('with a full disk the receipt is previewed, with a warning', async () => {
  phone.receiptStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));
  await openTrip();

  await pressButton('Receipt');

  expect(await screen.findByText('Could not save the receipt')).toBeOnTheScreen();
  expect(screen.getByTestId('html-view')).toBeOnTheScreen();
});

describe('with a saved receipt', () => {
  let savedPdf;

  beforeEach(async () => {
    await openTrip();
    await screen.findByText('Saved on this phone for the gate');
    savedPdf = phone.files.get(localPath);
  });

  test('opening it downloads nothing', async () => {
    await pressButton('Receipt');
    await waitForResponses('GET /bookings/{id}', [200]);
    await pressButton('Download / Share');

    expect(await server.listRequests(RECEIPT_ROUTE)).toHaveLength(1);
  });

  test('it is labelled as unchecked until the server answers', async () => {
    await server.suspendRoute('GET /bookings/{id}');

    await pressButton('Receipt');

    expect(await screen.findByText('Saved copy. Checking for changes…')).toBeOnTheScreen();
  });

  test('a missing file is downloaded again', async () => {
    phone.files.clear();

    await pressButton('Receipt');

    await screen.findByText('Saved on this phone. Opens without signal.');
    expect(await isPreviewing(phone.files.get(localPath))).toBe(true);
  });

  test('a change to the booking replaces the file', async () => {
    await terminal.createTrip({ plate: 'KLM482' });

    await pressButton('Receipt');

    await waitFor(() => expect(phone.files.get(localPath).equals(savedPdf)).toBe(false));
  });

  test('a failed download leaves the file in place', async () => {
    await terminal.cancelBooking(booking);
    await server.addFault({ route: RECEIPT_ROUTE, kind: 'error', code: 'service_unavailable' });

    await pressButton('Receipt');
    await findButton('Retry');

    expect(phone.files.get(localPath)).toBe(savedPdf);
  });

  test('a failed share says so', async () => {
    phone.receiptStorage.shareFile.mockRejectedValue(new Error('no activity found'));
    await pressButton('Receipt');

    await pressButton('Download / Share');

    expect(await screen.findByText('Could not share the receipt')).toBeOnTheScreen();
  });

  test('a failed preview leaves the receipt shareable', async () => {
    await pressButton('Receipt');

    fireEvent(await screen.findByTestId('html-view'), 'message', 'failed');

    expect(screen.getByText('Could not show the receipt')).toBeOnTheScreen();
    expect(await findButton('Download / Share')).toBeEnabled();
  });
});
