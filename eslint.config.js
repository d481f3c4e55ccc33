import eslint from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEV_IMPORTS = { regex: '^@ambocard/dev|/dev/', message: 'Production code must not import from dev/.' };
const APP_IMPORTS = { regex: '^@ambocard/app', message: 'Only dev/ and tests may import the app.' };
const SERVER_IMPORTS = { regex: '^@ambocard/server|^node:', message: 'This code runs on Hermes, not on Node.' };
const REACT_IMPORTS = { regex: '^(react|expo)', message: 'This code must be plain TypeScript.' };
const NAVIGATION_IMPORTS = {
    regex: '^@react-navigation/|/navigation/',
    message: 'A container receives navigation callbacks from its screen.',
};

function restrictImports(files, patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] } };
}

export default defineConfig(
    globalIgnores(['**/dist/', '**/.expo/', '**/output/']),
    eslint.configs.recommended,
    typescript.configs.recommendedTypeChecked,
    {
        languageOptions: { parserOptions: { projectService: true } },
        plugins: { '@stylistic': stylistic },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
            '@stylistic/padding-line-between-statements': [
                'error',
                { blankLine: 'always', prev: '*', next: 'block-like' },
                { blankLine: 'always', prev: 'block-like', next: '*' },
            ],
        },
    },
    {
        files: ['app/**/*.{ts,tsx}', 'dev/**/*.tsx'],
        extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
        plugins: { 'react-hooks': reactHooks },
        settings: { react: { version: 'detect' } },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    restrictImports(['core/src/**'], [APP_IMPORTS, SERVER_IMPORTS, REACT_IMPORTS]),
    restrictImports(['server/src/**'], [APP_IMPORTS]),
    restrictImports(['app/index.ts', 'app/src/**'], [SERVER_IMPORTS]),
    restrictImports(['app/src/sync/**', 'app/src/api/**'], [SERVER_IMPORTS, REACT_IMPORTS]),
    restrictImports(['app/src/containers/**'], [SERVER_IMPORTS, NAVIGATION_IMPORTS]),
    {
        files: ['**/test/**', 'e2e/**', 'bench/postgraphile/**', '**/*.{js,cjs,mjs}', 'vitest.config.ts'],
        extends: [typescript.configs.disableTypeChecked],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/explicit-function-return-type': 'off', 'react/prop-types': 'off' },
    }
);
