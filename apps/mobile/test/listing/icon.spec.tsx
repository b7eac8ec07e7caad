import { screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { press, restartApp, storedKeys } from '../support';
import { appsOf, fillInFernlog, openAddApp, valueOf } from './steps';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

// Cutting needs a canvas or a phone, so the browser tests cover it.
jest.mock('@/listing/icon/cutIcon', () => ({
  measure: async (uri: string) => ({ uri, width: 512, height: 512 }),
  cutIcon: async () => {
    const bytes = require('node:fs').readFileSync(`${__dirname}/../../assets/favicon.png`);
    return `data:image/png;base64,${bytes.toString('base64')}`;
  },
}));

const asset = { uri: 'file:///i.png', width: 512, height: 512, mimeType: 'image/png', fileSize: 9 };

test('an icon chosen while Android closed the app is found again, and uploads', async () => {
  const me = await openAddApp();
  await fillInFernlog();
  launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Add icon');
  await waitFor(() => expect(storedKeys().join()).toContain('icon-picker'));

  getPendingResultAsync.mockResolvedValueOnce({ assets: [asset] });
  await restartApp('/apps/new');
  await screen.findByRole('button', { name: 'Change icon' });
  expect(valueOf('App name')).toBe('Fernlog');

  await press('Save and list');
  await screen.findByText('1 of 5 apps');
  expect(await appsOf(me)).toMatchObject([{ iconUrl: expect.stringMatching(/^\/icons\//) }]);
  expect(storedKeys().join()).not.toContain('draft:');
});
