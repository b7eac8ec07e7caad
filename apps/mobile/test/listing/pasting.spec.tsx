import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { fill, press } from '../support';
import { GROUP, openAddApp, OPT_IN, PACKAGE, paste, POST, valueOf } from './steps';

const addresses = () => ['Package name', 'Opt-in test link', 'Group link'].map(valueOf);

beforeEach(() => openAddApp());

test('Paste fills three fields from a post, and says which', async () => {
  await paste(POST);
  await screen.findByText('The package name, test link and group link.');
  expect(addresses()).toEqual([PACKAGE, OPT_IN, GROUP]);
});

test.each(['Package name', 'Opt-in test link'])('so does pasting into %s', async (label) => {
  await fill(label, POST);
  await screen.findByText('Filled 3 fields');
  expect(addresses()).toEqual([PACKAGE, OPT_IN, GROUP]);
});

test('typed text is replaced only after a yes', async () => {
  await fill('Package name', 'org.mine.other');
  await paste(POST);
  await press('Keep mine');
  expect([valueOf('Package name'), valueOf('Opt-in test link')]).toEqual(['org.mine.other', '']);

  await fill('Package name', `org.mine.other${POST}`);
  await press('Replace');
  await screen.findByText('Filled 3 fields');
  expect(addresses()).toEqual([PACKAGE, OPT_IN, GROUP]);
});

test('another package’s link stays where it was pasted, under a warning', async () => {
  await fill('Package name', 'org.mine.other');
  await fill('Opt-in test link', OPT_IN);
  await press('Keep mine');
  await screen.findByText('This link is for another package.');
  expect([valueOf('Package name'), valueOf('Opt-in test link')]).toEqual([
    'org.mine.other',
    OPT_IN,
  ]);
});

test('pasting over a selection replaces it without a question', async () => {
  await fill('Package name', 'org.mine.other');
  await fill('Package name', `applicationId = "${PACKAGE}"`);
  await screen.findByText('Filled 2 fields');
  expect(valueOf('Package name')).toBe(PACKAGE);
});

test('a link typed letter by letter is left alone', async () => {
  for (let length = 1; length <= OPT_IN.length; length += 1) {
    await fill('Opt-in test link', OPT_IN.slice(0, length));
  }
  await screen.findByLabelText('Looks right');
  expect([valueOf('Package name'), valueOf('Opt-in test link')]).toEqual(['', OPT_IN]);
});

test('a paste that fills nothing says why', async () => {
  for (const [text, title] of [
    ['', 'Nothing to paste'],
    ['Hello there', 'No app found in that'],
    [`${OPT_IN} ${OPT_IN}2`, 'That names several apps'],
    ['https://play.google.com/apps/internaltest/47', 'That is an internal test'],
  ]) {
    await paste(text);
    await screen.findByText(title);
  }
  getStringAsync.mockRejectedValueOnce(new Error('Denied'));
  await press('Paste');
  await screen.findByText('Can’t read the clipboard');
  expect(valueOf('Package name')).toBe('');
});

test('a valid package name offers its opt-in link, and mends a wrong one', async () => {
  await fill('Package name', PACKAGE);
  await press('Use this package’s opt-in link');
  expect(valueOf('Opt-in test link')).toBe(OPT_IN);

  for (const [link, warning] of [
    ['https://play.google.com/console/u/0/developers/1', /Play Console page/],
    ['https://play.google.com/apps/internaltest/47', /internal test/],
    [`${OPT_IN}2`, /another package/],
  ]) {
    await fill('Opt-in test link', link);
    await screen.findByText(warning);
    await press('Use opt-in link');
    await screen.findByDisplayValue(OPT_IN);
  }
});
