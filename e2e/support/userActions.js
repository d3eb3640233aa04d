import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { CTG, TAXPAYER_ID } from './TestTerminal';

async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch() {
  await pressElement(await screen.findByRole('switch'));
}

export async function openTab(name) {
  await pressElement(await screen.findByTestId(`tab-${name}`));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function goBack() {
  return pressButton('Go back');
}

/** Android sends its back button to the open Modal. */
export function pressSystemBackInSheet() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

export async function submitSearch({ taxpayerId = TAXPAYER_ID, ctg = CTG, plate } = {}) {
  await fillField('Taxpayer number (CUIT)', taxpayerId);
  await selectOption(plate ? 'Plate' : 'Traceability code');
  await fillField(plate ? 'Plate' : 'Traceability code (CTG)', plate ?? ctg);
  // On iOS the Search tab is also a button with this text.
  await pressElement(await screen.findByLabelText('Search'));
}

async function waitForTripRefresh() {
  await screen.findByText('Carrier');
  await waitFor(() => expect(screen.queryByLabelText('Updating…')).not.toBeOnTheScreen());
}

export async function openTrip(query) {
  await submitSearch(query);
  await waitForTripRefresh();
}

export async function openSlotPicker(kmText) {
  await pressButton(/^(Book|Change) slot$/);
  if (kmText) {
    await selectOption('On the way');
    await fillField('Kilometres left', kmText);
  }
  await pressButton('Continue');
}

export async function bookSlot(times) {
  await openSlotPicker();
  await pressButton(times);
  await pressButton('Confirm');
}

export async function cancelSlot() {
  await pressButton('Cancel slot');
  await selectOption('Weather');
  await pressButton('Confirm cancellation');
}

export async function isPreviewing(pdf) {
  const { props } = await screen.findByTestId('html-view');
  return props.html.includes(pdf.toString('base64'));
}

export async function openHistory() {
  await openTrip();
  await goBack();
  await openTab('History');
}

export async function followTaxpayerId(taxpayerId = TAXPAYER_ID) {
  await openTab('Alerts');
  await pressButton('Add');
  await fillField('Taxpayer number (CUIT)', taxpayerId);
  await pressButton('Turn on alerts');
}
