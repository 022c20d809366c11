import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, test } from 'vitest';

const PHONE = 'apps/mobile/src';
const SERVER = 'apps/server/src';
const SHARED = 'packages/shared/src';

// Import rules need no type information, which is slow to load.
const eslint = new ESLint({ overrideConfig: tseslint.configs.disableTypeChecked });

/** Lints `code` as if it were the content of `filePath`, and returns the ids of the violated rules. */
async function listViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map((message) => message.ruleId);
}

test.for([
  [`${SERVER}/main.ts`, '../../../dev/stand-ins/outbox'],
  [`${SERVER}/main.ts`, '../../../test/support/smtp-server'],
  ['apps/mobile/index.ts', '../../dev/phone/ad-gateway'],
  [`${SHARED}/rules/gauge.ts`, '@cheerline/server/ports'],
  [`${PHONE}/lib/api/client.ts`, '@cheerline/server/ports'],
  [`${SERVER}/app.ts`, '../../mobile/src/theme'],
  [`${PHONE}/components/auth/CodeForm.tsx`, '../../../app/terms'],
  [`${PHONE}/hooks/auth/useSignOut.ts`, '@/components/ui/monogram'],
  [`${PHONE}/providers/device-services.ts`, '@/hooks/app/useCopy'],
  [`${PHONE}/lib/api/client.ts`, '@/providers/device-services'],
  [`${PHONE}/components/ui/Badge.tsx`, '../brand/logo-paths'],
  [`${PHONE}/components/ui/Badge.tsx`, '@/lib/api/client'],
  [`${SERVER}/db/errors.ts`, '../features/auth/hashing'],
  [`${SERVER}/db/errors.ts`, '../http/openapi'],
  [`${SERVER}/features/auth/sms.ts`, '../../jobs/due-jobs'],
  [`${SERVER}/features/auth/sms.ts`, '../../http/openapi'],
  [`${SERVER}/features/auth/sms.ts`, '../../adapters/system-clock'],
  [`${SERVER}/app.ts`, './adapters/system-clock'],
])('%s may not import %s', async ([filePath, specifier]) => {
  expect(await listViolatedRules(filePath, `import '${specifier}';`)).toContain(
    'import-x/no-restricted-paths',
  );
});

test.for(['node:crypto', 'fs', 'react-native', 'expo-crypto'])(
  'the shared package may not import %s',
  async (specifier) => {
    expect(await listViolatedRules(`${SHARED}/rules/gauge.ts`, `import '${specifier}';`)).toContain(
      'no-restricted-imports',
    );
  },
);

test('an import cycle is rejected', async () => {
  expect(
    await listViolatedRules(
      `${SERVER}/features/auth/hashing.ts`,
      "import { findSession } from './sessions'; export { findSession };",
    ),
  ).toContain('import-x/no-cycle');
});

test.for(['__DEV__', 'process.env.NODE_ENV'])('shipped code may not read %s', async (expression) => {
  expect(await listViolatedRules('apps/mobile/index.ts', `export default ${expression};`)).toContain(
    'no-restricted-syntax',
  );
});

test.for(['new Date()', 'Date.now()'])('a feature may not call %s', async (expression) => {
  expect(
    await listViolatedRules(`${SERVER}/features/auth/sms.ts`, `export default ${expression};`),
  ).toContain('no-restricted-syntax');
});
