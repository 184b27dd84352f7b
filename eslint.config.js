import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Matches a top-level folder by its package name or by a relative path. */
const workspaces = (...names) => ({
  regex: `^(@career/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'server and mobile import rules, and never each other.',
});

const NODE = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code also runs on Hermes, which has no Node APIs.',
};
const REACT = { regex: '^@?(react|expo)([-/]|$)', message: 'rules is free of React and Expo.' };
const BARRELS = {
  regex: '^(lucide-react-native(/icons)?|react-native-paper)$',
  allowTypeImports: true,
  message: 'The barrel bundles the whole library: import one file.',
};

const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

/** The folders of mobile/ that each of its folders may import. */
const MOBILE_LAYERS = {
  app: ['domains', 'components', 'core', 'tokens'],
  domains: ['components', 'core', 'tokens', 'widgets'],
  components: ['tokens'],
  core: ['tokens'],
  widgets: ['tokens'],
  tokens: [],
};

const mobileZones = [
  ...Object.entries(MOBILE_LAYERS).flatMap(([layer, allowed]) =>
    Object.keys(MOBILE_LAYERS)
      .filter((other) => other !== layer && !allowed.includes(other))
      .map((other) => ({
        target: `mobile/${layer}`,
        from: `mobile/${other}`,
        message: 'Imports run app → domains → components, core, widgets → tokens.',
      })),
  ),
  { target: 'mobile', from: 'content', message: 'The phone gets content from the server.' },
];

const BUILDER =
  /^(z|db|tx|\w+Schema|pgTable|drizzle\w*|[fF]astify|text|timestamp|uuid|jsonb|integer)$/;

function returnsBuilder({ body }) {
  let node = body.type === 'BlockStatement' ? body.body.at(-1)?.argument : body;
  if (node?.type !== 'CallExpression' || /parse/i.test(node.callee.property?.name ?? ''))
    return false;
  while (node.callee ?? node.object) node = node.callee ?? node.object;
  return BUILDER.test(node.name ?? '');
}

const stockReturnType = tseslint.plugin.rules['explicit-function-return-type'];

/** The stock rule, but sparing zod, Drizzle and Fastify builders: only inference can name those. */
const returnTypeUnlessBuilder = {
  meta: stockReturnType.meta,
  create(context) {
    const report = (problem) => returnsBuilder(problem.node) || context.report(problem);
    return stockReturnType.create(Object.create(context, { report: { value: report } }));
  },
};
const RETURN_TYPES = ['error', { allowExpressions: true }];

const CLOCK = [
  "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
].map((selector) => ({ selector, message: 'rules reads no clock: take the time as an argument.' }));

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const RAW_COLOUR = {
  selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
  message: 'Colours come from tokens/.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    '.data/',
    'mobile/{android,ios}/',
    'mobile/expo-env.d.ts',
    'playwright-report/',
    'test-results/',
  ]),
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  tseslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'rules/**', 'server/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': RETURN_TYPES },
  },
  {
    files: ['{rules,server}/**/*.ts'],
    ignores: TESTS,
    plugins: { local: { rules: { 'return-type': returnTypeUnlessBuilder } } },
    rules: { 'local/return-type': RETURN_TYPES },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },

  { files: ['rules/**/*.ts'], rules: forbidImports(workspaces('server', 'mobile')) },
  {
    files: ['rules/src/**/*.ts'],
    rules: {
      ...forbidImports(workspaces('server', 'mobile'), NODE, REACT),
      'no-restricted-globals': ['error', 'process', 'Buffer', 'fetch', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': ['error', ...CLOCK],
    },
  },

  { files: ['server/**/*.ts'], rules: forbidImports(workspaces('mobile')) },

  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      ...forbidImports(workspaces('server'), BARRELS),
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: mobileZones },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/tokens/**'],
    rules: { 'no-restricted-syntax': ['error', RAW_COLOUR] },
  },
  {
    files: ['mobile/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
