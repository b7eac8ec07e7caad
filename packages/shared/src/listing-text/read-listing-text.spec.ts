import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { packageNameField } from '../fields/listing';
// Invented posts with model-labelled results.
import pastedTexts from './pasted-texts.json';
import { readListingText } from './read-listing-text';

const LINK = 'https://play.google.com/apps/testing/io.example.fern_log';
const GROUP = 'https://groups.google.com/g/fern-testers';
const found = { packageName: 'io.example.fern_log', testLink: LINK };

describe('readListingText', () => {
  it.each(pastedTexts)('reads $shape', ({ text, expected }) => {
    expect(readListingText(text)).toStrictEqual(expected);
  });

  it.each([
    `_${LINK}_`,
    `__Opt in at ${LINK}__, thanks`,
    `①${LINK}②install`,
    `${LINK}--thanks`,
    `${LINK}👈`,
    `<${LINK}|join here>`,
    `{"url":"${LINK.replaceAll('/', '\\/')}"}`,
    `https://www.google.com/url?q=${encodeURIComponent(LINK)}&sa=D`,
    'https://play.google.com/u/2/apps/testing/io.example.fern_log#top',
    'https://play.google.com/store/apps/details/Fern_Log?pcampaignid=a.b&id=io.example.fern_log',
    'applicationId = "io.example.fern_log"\napplicationIdSuffix = ".debug"',
    "// applicationId 'io.example.old'\napplicationId 'io.example.fern_log'",
    'testApplicationId "io.example.tests"\napplicationId("io.example.fern_log")',
    '<manifest package="io.example.fern_log">',
    '"android": { "package": "io.example.fern_log" }',
    '**Package name:** `io.example.fern_log`',
    'パッケージ名：io.example.fern_logです',
    'Nombre del paquete: io.example.fern_log.',
    '“io.example.fern_log”',
    'ｉｏ．ｅｘａｍｐｌｅ．ｆｅｒｎ＿ｌｏｇ',
  ])('finds the app in %s', (text) => {
    expect(readListingText(text)).toStrictEqual(found);
  });

  it.each([
    `${GROUP}${LINK}`,
    `${LINK}${GROUP}/members`,
    `mailto:Fern-Testers@GoogleGroups.com. ${GROUP} ${LINK}`,
    `groups.google.com/forum/?hl=de#!forum/fern-testers/join ${LINK}`,
    `https://groups.google.com/g/fern-tes… ${GROUP} ${LINK}`,
  ])('finds the app and its group in %s', (text) => {
    expect(readListingText(text)).toStrictEqual({ ...found, groupLink: GROUP });
  });

  it('keeps the domain of a Workspace group', () => {
    const groupLink = 'https://groups.google.com/a/example.org/g/beta';
    expect(readListingText(`${groupLink}/about`)).toStrictEqual({ groupLink });
  });

  it.each([
    'https://play.google.com.example.net/apps/testing/com.example.a',
    'https://notplay.google.com/apps/testing/com.example.a',
    'https://example.net/play.google.com/apps/testing/com.example.a',
    'https://play.google.com/apps/testing/com.example.my-app',
    'https://play.google.com/apps/testing/com.example.cut…',
    'team@googlegroups.com.example.net',
    'www.example.org',
    'example.com',
  ])('guesses nothing from %s', (text) => {
    expect(readListingText(text)).toStrictEqual({ problem: 'nothing_found' });
  });

  const fragment = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1 }),
    fc.constantFrom(
      ...['a', '.', '_', ' _', '-', ' ', '\n', '//', '%2', '\\', '@', 'ａ', '&id=', 'package:'],
      ...['play.google.com/store/apps/details?', 'groups.google.com/forum', 'market://details'],
      ...['@googlegroups.com', LINK, GROUP],
    ),
  );

  // Repeats are what make a pattern backtrack, and quadratic work on these would not finish.
  it('reads 100 kB of anything without throwing or stalling', { timeout: 60_000 }, () => {
    fc.assert(
      fc.property(fc.array(fragment, { minLength: 1, maxLength: 4 }), (fragments) => {
        const unit = fragments.join('');
        const result = readListingText(unit.repeat(Math.ceil(100_000 / unit.length)));
        const named = packageNameField.safeParse(result.packageName).success;
        expect(named || 'problem' in result || 'groupLink' in result).toBe(true);
      }),
      { seed: 14, numRuns: 200 },
    );
  });
});
