import { hex as getContrastRatio } from 'wcag-contrast';

import { palettes } from './theme';

const TEXT_ON_SURFACE = [
  ...['textPrimary', 'textSecondary', 'link'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((surface) => [text, surface]),
  ),
  ...['success', 'warning', 'danger', 'neutral', 'info'].map((tone) => [tone, `${tone}Surface`]),
  ['onPrimary', 'primary'],
];

describe.each(Object.entries(palettes))('%s theme', (_themeName, colors) => {
  test.each(TEXT_ON_SURFACE)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
