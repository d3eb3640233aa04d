import type { HtmlViewProps } from '@arribo/mobile/src/services/types';
import { useEffect, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => window.parent.postMessage(message, '*') };
</script>`;

/** Stands in for the phone's WebView. */
export function IframeHtmlView({ html, onMessage }: HtmlViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="PDF"
      sandbox="allow-scripts"
      srcDoc={html + BRIDGE_SCRIPT}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
