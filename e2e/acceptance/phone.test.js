import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AccessibilityInfo } from 'react-native';

import { bookTrip, phone, server, terminal, waitForNotification, waitForResponses } from '../support/appFixture';
import {
  bookSlot,
  followTaxpayerId,
  openSlotPicker,
  openTrip,
  pressButton,
  pressSystemBackInSheet,
  selectOption,
  submitSearch,
} from '../support/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await terminal.createSlot('14:00', '16:00');
  await phone.launchApp();
});

test('the splash screen is hidden once the app has started', () => {
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

describe('keyboard', () => {
  test.each(['Taxpayer number (CUIT)', 'Traceability code (CTG)'])('%s has a numeric keypad', (label) => {
    expect(screen.getByLabelText(label)).toHaveProp('inputMode', 'numeric');
  });

  test('the plate is not autocorrected', async () => {
    await selectOption('Plate');

    expect(screen.getByLabelText('Plate')).toHaveProp('autoCorrect', false);
  });
});

describe('system back button', () => {
  beforeEach(async () => {
    await openTrip();
    await openSlotPicker();
    await pressButton('14:00–16:00');
  });

  test('it closes the sheet and stays on the screen', () => {
    pressSystemBackInSheet();

    expect(screen.queryByText('Book this slot?')).not.toBeOnTheScreen();
    expect(screen.getByText('Choose a slot')).toBeOnTheScreen();
  });

  test('it leaves the sheet open while the booking is being sent', async () => {
    await server.suspendRoute('POST /bookings');
    await pressButton('Confirm');

    pressSystemBackInSheet();

    expect(screen.getByText('Book this slot?')).toBeOnTheScreen();
  });
});

describe('screen readers', () => {
  test('a field error is announced', async () => {
    await submitSearch({ taxpayerId: '20' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enter the 11 digits of the taxpayer number.',
    );
  });

  test('a toast is announced', async () => {
    await openTrip();
    await bookSlot('14:00–16:00');

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Slot booked'));
  });
});

describe('haptics', () => {
  test('a confirmed booking plays the success pattern', async () => {
    await openTrip();
    await bookSlot('14:00–16:00');
    await screen.findByText('Slot booked');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('a refusal plays the error pattern', async () => {
    await server.addFault({ route: 'POST /bookings', kind: 'error', code: 'slot_unavailable' });
    await openTrip();
    await bookSlot('14:00–16:00');
    await screen.findByText('Slot no longer available');

    expect(notificationAsync.mock.calls).toEqual([['error']]);
  });
});

describe('a phone set to Spanish', () => {
  beforeEach(async () => {
    await followTaxpayerId();
    await screen.findByText('Alerts on');
    phone.languageCode = 'es';
    await phone.restartApp();
  });

  test('shows the app in Spanish', async () => {
    expect(await screen.findByText('Buscá tu viaje')).toBeOnTheScreen();
  });

  test('gets its alerts in Spanish', async () => {
    await waitForResponses('POST /push-subscriptions', [200, 200]);

    await bookTrip();

    const { body } = await waitForNotification();
    expect(body).toBe('Nuevo turno: Terminal Río Claro, 9 mar 2027 14:00–16:00, patente AB123CD');
  });
});

test('after a rendering error, Restart returns to Search', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  phone.HtmlView.mockImplementation(() => {
    throw new Error('WebView is not installed');
  });
  await bookTrip();
  await openTrip();
  await pressButton('Receipt');

  await pressButton('Restart Arribo');

  expect(await screen.findByText('Find your trip')).toBeOnTheScreen();
  consoleError.mockRestore();
});
