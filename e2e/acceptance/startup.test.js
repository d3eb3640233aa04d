import { screen } from '@testing-library/react-native';

import { bookTrip, phone } from '../support/appFixture';
import { openTrip, pressButton } from '../support/userActions';

jest.mock('@arribo/mobile/src/generated/pdfjs', () => {
  globalThis.isPdfJsEvaluated = true;
  return {};
});

test('pdf.js is not evaluated until a receipt is opened', async () => {
  await bookTrip();
  await phone.launchApp();
  await openTrip();
  expect(globalThis.isPdfJsEvaluated).toBeUndefined();

  await pressButton('Receipt');
  await screen.findByTestId('html-view');

  expect(globalThis.isPdfJsEvaluated).toBe(true);
});
