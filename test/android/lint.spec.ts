import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { inRoot } from '../../scripts/lib/paths.mjs';

const { ESLint, Linter } = createRequire(inRoot('tooling/package.json'))('eslint');
const project = new ESLint({ cwd: inRoot('.') });

const SCREEN = 'apps/mobile/src/chat/Example.tsx';
const RULE = 'packages/shared/src/rules/example.ts';

/** Runs only the bans that hold for this file, since the other rules need its types. */
async function bansBrokenBy(code: string, file: string) {
  const { rules } = await project.calculateConfigForFile(inRoot(file));
  const bans = Object.entries(rules).filter(([name]) => name.startsWith('no-restricted-'));
  const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };
  return new Linter()
    .verify(code, { rules: Object.fromEntries(bans), languageOptions })
    .map(({ ruleId }) => ruleId);
}

const ONE_BAN = [expect.stringContaining('no-restricted-')];

it.each([
  ...['KeyboardAvoidingView', 'SafeAreaView', 'Modal', 'Text', 'BackHandler'].map(
    (name) => `import { ${name} } from 'react-native'`,
  ),
  "import { Image } from 'expo-image'",
  "({ fontWeight: '700' })",
  '<Text allowFontScaling={false} />',
  '<View>{count && <Badge />}</View>',
  'state.isInternetReachable',
  'Linking.canOpenURL(link)',
])('lint refuses %s in a screen', async (code) => {
  expect(await bansBrokenBy(code, SCREEN)).toEqual(ONE_BAN);
});

it.each([
  'crypto.randomUUID()',
  'days.toSorted()',
  'Object.groupBy(days, stateOf)',
  'new Intl.Segmenter()',
  'seen.values().map(String)',
  'new RegExp(pattern)',
  'fetch(address)',
  'localStorage.clear()',
])('lint refuses %s in a screen and in a shared rule', async (code) => {
  expect(await bansBrokenBy(code, SCREEN)).toEqual(ONE_BAN);
  expect(await bansBrokenBy(code, RULE)).toEqual(ONE_BAN);
});

it('lint lets a web sibling use the page', async () => {
  const sibling = 'apps/mobile/src/platform/example.web.ts';
  expect(await bansBrokenBy('localStorage.clear()', sibling)).toEqual([]);
});
