import { expect, it } from 'vitest';
import { doubtTestLink } from './doubt-test-link';
import { groupAddressFor } from './play-links';

it.each([
  ['https://play.google.com/apps/testing/com.example.fern', undefined],
  ['https://play.google.com/apps/testing/com.example.fern/?hl=de', undefined],
  ['https://beta.example.org/fern', undefined],
  ['https://play.google.com/apps/testing/com.example.fernlog', 'other_package'],
  ['https://play.google.com/apps/testing/com.example.Fern', 'other_package'],
  ['https://play.google.com/store/apps/details?id=com.example.fern', 'store_link'],
  ['https://play.google.com/apps/internaltest/4700000000000000001', 'internal_test_link'],
  ['https://play.google.com/console/u/0/developers/1/app/2/closed-testing', 'console_link'],
  ['https://groups.google.com/g/fern-testers', 'group_link'],
])('judges %s as the test link of com.example.fern: %s', (link, doubt) => {
  expect(doubtTestLink(link, 'com.example.fern')).toBe(doubt);
});

it.each([
  ['https://groups.google.com/g/fern-testers', 'fern-testers@googlegroups.com'],
  ['https://groups.google.com/u/1/g/fern_beta/about', 'fern_beta@googlegroups.com'],
  ['https://groups.google.com/a/example.org/g/beta', 'beta@example.org'],
  ['https://groups.example.org/g/beta', undefined],
])('gives the address of the group at %s', (link, address) => {
  expect(groupAddressFor(link)).toBe(address);
});
