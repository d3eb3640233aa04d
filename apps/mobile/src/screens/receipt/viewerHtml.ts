import { PDFJS_LIBRARY_SOURCE, PDFJS_WORKER_SOURCE } from '../../generated/pdfjs';

// Sharp at twice the width of a typical phone screen, within the canvas memory of a cheap one.
const CANVAS_WIDTH_PX = 1400;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/**
 * Returns a page that draws the one-page PDF with an inlined pdf.js, makes no request, and posts "rendered" or
 * "failed". Loading the worker script in the page makes pdf.js run on the main thread.
 */
export function buildViewerHtml(pdfBase64: string): string {
  if (/[^A-Za-z0-9+/=]/.test(pdfBase64)) throw new Error('pdfBase64 contains a character outside the base64 alphabet');
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=4">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>
  body { margin: 0; padding: 3.5vw }
  canvas { display: block; width: 100%; box-shadow: 0 2px 8px rgb(0 0 0 / 15%) }
</style>
<canvas role="img"></canvas>
<script>
  const postResult = (result) => window.ReactNativeWebView.postMessage(result);
  // Also catches a syntax error in pdf.js on a WebView that is too old for it.
  window.addEventListener('error', () => postResult('failed'));
</script>
<script type="module">${PDFJS_WORKER_SOURCE}</script>
<script type="module">${PDFJS_LIBRARY_SOURCE}</script>
<script type="module">
  async function renderPdf() {
    const data = Uint8Array.from(atob('${pdfBase64}'), (character) => character.charCodeAt(0));
    const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: ${CANVAS_WIDTH_PX} / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.querySelector('canvas'), { width: viewport.width, height: viewport.height });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    const { items } = await page.getTextContent();
    canvas.setAttribute('aria-label', items.map((item) => item.str).join(' '));
  }
  renderPdf().then(() => postResult('rendered'), () => postResult('failed'));
</script>`;
}
