import { render, screen } from '@testing-library/react-native';

import { IsolatedWebView } from './IsolatedWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

test.each([
  ['about:blank', true],
  ['https://slots.example/', false],
  ['file:///receipts/receipt.pdf', false],
])('loading %s is allowed: %s', (url, expectedIsAllowed) => {
  render(<IsolatedWebView html="" />);

  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(expectedIsAllowed);
});
