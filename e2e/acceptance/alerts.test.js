import { act, screen, waitFor } from '@testing-library/react-native';

import { bookTrip, phone, server, terminal, waitForNotification, waitForResponses } from '../support/appFixture';
import { OTHER_TAXPAYER_ID } from '../support/TestTerminal';
import { followTaxpayerId, goBack, openTab, openTrip, pressButton, toggleSwitch } from '../support/userActions';

const SUBSCRIBE_ROUTE = 'POST /push-subscriptions';
const UNSUBSCRIBE_ROUTE = 'DELETE /push-subscriptions/{id}';

function getStoredSubscription() {
  return JSON.parse(JSON.parse(phone.storedValues.get('persist:alerts')).subscriptions)[0];
}

async function returnFromSettings(permission) {
  await phone.setAppState('background');
  phone.pushGateway.permission = permission;
  await phone.setAppState('active');
}

beforeEach(() => phone.launchApp());

test("a tap that launches the app opens the trip of a number other than the last search's", async () => {
  const otherTrip = await terminal.createOtherTrip({ taxpayerIds: [OTHER_TAXPAYER_ID] });
  await openTrip();
  await goBack();
  await followTaxpayerId(OTHER_TAXPAYER_ID);
  await screen.findByText('Alerts on');
  await phone.quitApp();
  await terminal.createBooking(otherTrip, await terminal.createSlot('14:00', '16:00'));

  await phone.tapNotification(await waitForNotification());
  await phone.launchApp();

  expect(await screen.findByText(`CTG ${otherTrip.ctg}`)).toBeOnTheScreen();
});

test("one tap follows the last search's number", async () => {
  await openTrip();
  await goBack();
  await openTab('Alerts');

  await pressButton('Follow 20-28765432-5');

  expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
});

test('a server without a push relay leaves the switch off', async () => {
  await server.addFault({ route: SUBSCRIBE_ROUTE, kind: 'error', code: 'alerts_unavailable' });

  await followTaxpayerId();

  expect(await screen.findByText('The service is not sending alerts')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('an unsupported device leaves the switch off', async () => {
  phone.pushGateway.permission = 'unsupported';

  await followTaxpayerId();

  expect(await screen.findByText('This device cannot receive alerts')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a phone that cannot get a push token says so', async () => {
  jest.spyOn(phone.pushGateway, 'getDeviceToken').mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await followTaxpayerId();

  expect(await screen.findByText('This phone is not registered for notifications yet')).toBeOnTheScreen();
});

describe('with permission denied', () => {
  beforeEach(async () => {
    phone.pushGateway.permission = 'denied';
    await followTaxpayerId();
    await screen.findByText('Notifications are turned off');
  });

  test('the switch stays off and the sync state is failed', async () => {
    expect(screen.getByRole('switch')).not.toBeChecked();
    await waitFor(() => expect(getStoredSubscription()).toMatchObject({ syncState: 'failed' }));
  });

  test('the banner opens the system settings', async () => {
    await pressButton('Open settings');

    expect(phone.systemLinks.openSettings).toHaveBeenCalled();
  });

  test('granting it in the settings turns alerts on', async () => {
    await returnFromSettings('granted');

    expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
  });
});

describe('with the service unreachable', () => {
  beforeEach(async () => {
    await server.addFault({ route: SUBSCRIBE_ROUTE, kind: 'error', code: 'service_unavailable', count: 1 });
    await followTaxpayerId();
    await waitForResponses(SUBSCRIBE_ROUTE, [503]);
  });

  test('the subscription is pending', () => {
    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  });

  test('the next launch registers it', async () => {
    await phone.restartApp();
    await openTab('Alerts');

    expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
  });

  test('a reconnection registers it', async () => {
    await phone.setOnline(false);
    await phone.setOnline(true);

    expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
  });
});

describe('with alerts on', () => {
  beforeEach(async () => {
    await followTaxpayerId();
    await screen.findByText('Alerts on');
  });

  test('the same number cannot be added again', async () => {
    await followTaxpayerId();

    expect(await screen.findByText('You already follow this number.')).toBeOnTheScreen();
  });

  test('each launch repeats the subscription', async () => {
    await phone.restartApp();

    await waitForResponses(SUBSCRIBE_ROUTE, [200, 200]);
  });

  test('alerts come back at the launch after one at which the server had no relay', async () => {
    await server.addFault({ route: SUBSCRIBE_ROUTE, kind: 'error', code: 'alerts_unavailable', count: 1 });
    await phone.restartApp();
    await openTab('Alerts');
    await screen.findByText('Not available right now');

    await phone.restartApp();
    await openTab('Alerts');

    expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
  });

  test('a new token that cannot be registered leaves the subscription pending', async () => {
    await server.addFault({ route: SUBSCRIBE_ROUTE, kind: 'disconnect' });

    await act(async () => phone.pushGateway.changeToken('rotated-token'));

    expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
  });

  test('switching off while offline deletes the subscription on reconnection', async () => {
    await phone.setOnline(false);
    await toggleSwitch();

    await phone.setOnline(true);
    await waitForResponses(UNSUBSCRIBE_ROUTE, [204]);

    const [request] = await server.listRequests(UNSUBSCRIBE_ROUTE);
    expect(request.path).toBe(`/push-subscriptions/${getStoredSubscription().id}`);
  });

  test('removing while offline deletes the subscription after a restart', async () => {
    await phone.setOnline(false);
    await pressButton('Remove 20-28765432-5');
    await pressButton('Stop following');
    await phone.restartApp();

    await phone.setOnline(true);

    await waitForResponses(UNSUBSCRIBE_ROUTE, [204]);
  });

  test('switching off and on while offline keeps the alerts', async () => {
    await phone.setOnline(false);
    await toggleSwitch();
    await toggleSwitch();
    await phone.setOnline(true);
    await screen.findByText('Alerts on');

    const booking = await bookTrip();

    expect(await waitForNotification()).toMatchObject({ bookingId: booking.id });
  });

  test('revoking the permission turns the switch off', async () => {
    await returnFromSettings('denied');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  test('after a token change, alerts go to the new token only', async () => {
    await act(async () => phone.pushGateway.changeToken('rotated-token'));
    await waitForResponses(SUBSCRIBE_ROUTE, [200, 200]);

    await bookTrip();

    expect(await waitForNotification()).toMatchObject({ token: 'rotated-token' });
  });

  test('a notification sent before a token change still opens its trip', async () => {
    await bookTrip();
    const notification = await waitForNotification();
    await act(async () => phone.pushGateway.changeToken('rotated-token'));
    await waitForResponses(SUBSCRIBE_ROUTE, [200, 200]);

    await phone.tapNotification(notification);

    expect(await screen.findByText('CTG 10100020003')).toBeOnTheScreen();
  });

  test('a tap for a removed number opens Alerts and says so', async () => {
    await bookTrip();
    const notification = await waitForNotification();
    await pressButton('Remove 20-28765432-5');
    await pressButton('Stop following');
    await openTab('Search');

    await phone.tapNotification(notification);

    expect(await screen.findByText('That alert was for a number you no longer follow')).toBeOnTheScreen();
  });
});
