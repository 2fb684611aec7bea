import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import { join } from 'node:path';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**', '**/testing/**'];

const workspaces = (...names) => ({
  regex: `^@sealpost/(${names.join('|')})(/|$)`,
  message:
    'Imports go one way: apps → saving → client → contract, sealing → conditions. Apps never import each other.',
});
const apps = ['server', 'mobile', 'recipient'];
const acrossWorkspaces = {
  regex:
    '^(\\.\\./)+((apps|packages)/)?(server|mobile|recipient|saving|client|contract|sealing|conditions)/src/',
  message: 'Import another workspace by its name.',
};
const node = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'This code also runs where there is no Node.',
};
const react = { regex: '^(react|@react|expo|@expo)', message: 'Only the phone app may use React or Expo.' };
const sealing = {
  regex: '^@sealpost/(sealing(?!/buffers$)|client|saving)(/|$)',
  message: 'On the server only the courier handles keys.',
};

const forbid = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [acrossWorkspaces, ...patterns] }] },
});

// Each layer of the app imports only from those after it.
const layers = ['app', 'components', 'hooks', 'store', 'services', 'security'];
const appLayers = layers.slice(1).map((layer, index) =>
  forbid(`apps/mobile/src/${layer}`, workspaces(...apps), node, {
    regex: `^(@/|(\\.\\./)+)(${layers.slice(0, index + 1).join('|')})(/|$)`,
    message: `In the app, imports go one way: ${layers.join(' → ')}.`,
  }),
);

const SERVER = 'apps/server/src';

// An entry of one of these folders imports only the entries before it, so nothing runs upward or in a cycle.
const serverOrder = {
  platform: [
    ...['time.ts', 'tokens.ts', 'log.ts', 'disk.ts', 'operator-error.ts', 'folder-lock.ts'],
    ...['rest.ts', 'thread-limits.ts'],
    ...['setting-kinds.ts', 'settings.ts'],
    ...['database', 'clock', 'blobs', 'off-site', 'mail', 'mailbox', 'context.ts', 'feature.ts'],
    ...['operations', 'jobs', 'outbox', 'journal', 'http'],
  ],
  features: [
    'accounts',
    'items',
    'people',
    'trusted',
    'packages',
    'deputies',
    'deliveries',
    'verification',
    'events',
    'check-ins',
  ],
  workflows: [
    ...[
      'usage.ts',
      'packages',
      'deputies',
      'trusted',
      'deliveries',
      'items',
      'people',
      'operations',
      'accounts',
    ],
    ...['moving', 'features.ts', 'backups', 'hosting'],
  ],
};
const floorsBelow = {
  platform: [],
  courier: ['platform'],
  features: ['platform'],
  workflows: ['platform', 'features'],
  cli: ['platform', 'features', 'workflows', 'courier'],
};
const serverZones = [
  ...Object.entries(floorsBelow).map(([floor, below]) => ({
    target: floor,
    from: '.',
    except: ['locations.ts', floor, ...below],
    message: 'Imports go down: cli → workflows → features → platform. The courier stands apart, on platform.',
  })),
  ...Object.entries(serverOrder).flatMap(([floor, order]) =>
    order.map((entry, index) => ({
      target: `${floor}/${entry}`,
      from: floor,
      except: order.slice(0, index + 1),
      message: `${floor}/${entry} may import only what comes before it in serverOrder, in eslint.config.js.`,
    })),
  ),
];

const clockMessage = 'Take the time from the clock that is passed in.';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/{ios,android}',
    '.sealpost',
    '**/test-results',
    '**/playwright-report',
  ]),
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [expo] },
  { files: ['**/*.{ts,tsx,mts,js}'], ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    linterOptions: { noInlineConfig: true },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use getRandomValues.' },
      ],
    },
  },
  // TypeScript resolves and checks imports, and knows about platform twins.
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },

  forbid(
    'packages/conditions/src',
    workspaces(...apps, 'saving', 'client', 'contract', 'sealing'),
    node,
    react,
  ),
  forbid('packages/sealing/src', workspaces(...apps, 'saving', 'client', 'contract'), node, react),
  forbid('packages/contract/src', workspaces(...apps, 'saving', 'client', 'sealing'), node, react),
  forbid('packages/client/src', workspaces(...apps, 'saving'), node, react),
  forbid('packages/saving', workspaces(...apps), node, react),
  forbid(
    'packages/viewing/src',
    workspaces(...apps, 'saving', 'client', 'contract', 'sealing', 'conditions'),
    node,
    react,
  ),
  forbid('apps/recipient/src', workspaces(...apps), node, react),
  forbid('apps/server/src', workspaces(...apps), sealing, react),
  forbid('apps/server/src/courier', workspaces(...apps, 'saving', 'client'), react),
  forbid('apps/mobile/src', workspaces(...apps), node),
  appLayers,
  {
    files: [`${SERVER}/**/*.ts`],
    ignores: TESTS,
    plugins: { import: imports },
    settings: { 'import/resolver': { node: { extensions: ['.ts'] } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: join(import.meta.dirname, SERVER), zones: serverZones },
      ],
    },
  },

  {
    files: ['apps/server/src/**/*.ts', 'packages/conditions/src/**/*.ts'],
    ignores: [...TESTS, 'apps/server/src/platform/clock/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: clockMessage },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: clockMessage },
      ],
    },
  },
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    // A promise that nobody awaits would outlive its transaction, or end the process when it rejects.
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
);
