// Android's WebView cannot display a PDF, so the receipt viewer inlines pdf.js in its HTML.
// This script writes the two pdf.js scripts as string constants into a git-ignored module.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const outputDirectory = new URL('../src/generated/', import.meta.url);

// Hermes stores a string as UTF-16, at twice the size, if it contains any non-ASCII character.
function escapeNonAscii(source) {
  return source.replace(/[\u0080-\uffff]/g, (match) => `\\u${match.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function buildExport(constantName, fileName) {
  const source = readFileSync(new URL(import.meta.resolve(`pdfjs-dist/legacy/build/${fileName}`)), 'utf8');
  if (/<\/script|<!--/i.test(source)) {
    throw new Error(`${fileName} contains "</script" or "<!--" and cannot be inlined in HTML`);
  }
  return `export const ${constantName}: string = ${JSON.stringify(escapeNonAscii(source))};\n`;
}

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  new URL('pdfjs.ts', outputDirectory),
  buildExport('PDFJS_LIBRARY_SOURCE', 'pdf.min.mjs') + buildExport('PDFJS_WORKER_SOURCE', 'pdf.worker.min.mjs'),
);
