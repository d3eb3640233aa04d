import { screen } from '@testing-library/react-native';

import storedStateV1 from './storedStateV1.json';
import { phone } from '../support/appFixture';
import { findButton, isPreviewing, openTab, pressButton } from '../support/userActions';
// What released phones hold. Never edit this file: add a migration that reads it.

const savedPdf = Buffer.from('%PDF-1.7 saved by version 1');

beforeEach(async () => {
  for (const [sliceName, state] of Object.entries(storedStateV1)) {
    const entries = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
    const serializedState = Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
    phone.storedValues.set(`persist:${sliceName}`, JSON.stringify(serializedState));
  }
  phone.files.set('receipts/receipt-4827-1936-5056.pdf', savedPdf);
  phone.isOnline = false;
  await phone.launchApp();
});

test('version 1: the trip and its receipt open', async () => {
  await pressButton('10100020003');
  await pressButton('Receipt');

  expect(await isPreviewing(savedPdf)).toBe(true);
});

test('version 1: the history opens', async () => {
  await openTab('History');

  expect(await findButton('14:00–16:00')).toHaveTextContent(/Assigned/);
});

test('version 1: the alert subscriptions open', async () => {
  await openTab('Alerts');

  expect(await screen.findByRole('switch', { name: 'Alerts for 20-28765432-5' })).toBeChecked();
});
