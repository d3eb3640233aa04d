import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from './types';

/** Shows self-contained HTML with pinch zoom, and refuses all navigation. */
export function IsolatedWebView({ html, onMessage, onError }: HtmlViewProps) {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      source={source}
      style={styles.webView}
      // A URL outside this list would open in the system browser without reaching the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
