import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP_SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.js', '**/testing/**', 'e2e/**', 'jest.*.js'];

/** Forbids the app's `layer` directory to import the directories in `higherLayers`. */
function restrictLayer(layer, higherLayers) {
  return { target: `${APP_SOURCE}/${layer}`, from: higherLayers.map((name) => `${APP_SOURCE}/${name}`) };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/generated', 'e2e/.build', 'server']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [{ name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons from ui/icons.' }] },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./apps', './packages'], from: ['./dev', './e2e'] },
            { target: './packages', from: './apps' },
            restrictLayer('ui', ['components', 'hooks', 'screens', 'services', 'store']),
            restrictLayer('services', ['components', 'hooks', 'screens', 'store']),
            restrictLayer('store', ['components', 'hooks', 'screens', 'ui']),
            restrictLayer('components', ['screens']),
          ],
        },
      ],
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  prettierConfig,
);
