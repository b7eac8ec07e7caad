import { screen, waitFor } from '@testing-library/react-native';
import { routeWithinApp } from '@/listing/routes';
import {
  createDeveloper,
  currentRoute,
  fill,
  findHeading,
  listApp,
  network,
  press,
  renderApp,
  restartApp,
} from '../support';
import { appsOf, fillInFernlog, GROUP, openAddApp, PACKAGE, valueOf } from './steps';

const saveButton = () => screen.getByRole('button', { name: 'Save and list' });
const saved = () => screen.findByText(/^\d of 5 apps/);

describe('Add app', () => {
  test('says what stops it from saving, field by field', async () => {
    await openAddApp();
    screen.getByText('Add the app name, package name, test link and category.');
    await fillInFernlog();
    expect(saveButton()).toBeEnabled();

    await fill('App name', '🌱'.repeat(61));
    await screen.findByText('Too long by 1. The limit is 60 characters.');
    screen.getByText('61/60');
    screen.getByText('Correct the app name to save.');
    expect(saveButton()).toBeDisabled();
  });

  test('saves the folded fields, and reminds the owner of the Play Console', async () => {
    const me = await openAddApp();
    await fillInFernlog();
    await press(/What testers need/);
    await press(/^Lowest Android/);
    await press('Android 9', 'radio');
    await press(/It costs money/, 'switch');
    await press(/What to try/);
    await fill('Things to try', 'Water a fern.');
    await press('Save and list');

    await findHeading('Next, in the Play Console');
    screen.getByText('fern-testers@googlegroups.com');
    expect(await appsOf(me)).toMatchObject([
      {
        groupLink: GROUP,
        needs: { minAndroid: 9, costsMoney: true },
        instructions: 'Water a fern.',
      },
    ]);
  });

  test('ignores a bad group link once testers get in by email', async () => {
    const me = await openAddApp();
    await fillInFernlog();
    await fill('Group link', 'my group');
    expect(saveButton()).toBeDisabled();
    await press('Email list', 'radio');
    await press('Save and list');
    await saved();
    expect(await appsOf(me)).toMatchObject([{ admission: 'email_list', groupLink: null }]);
  });

  test('finds a category by any of its words, and a game by its kind', async () => {
    await openAddApp();
    await press(/^Category/);
    await fill('Search categories', ' FITNESS and ');
    screen.getByRole('radio', { name: 'Health & Fitness' });
    expect(screen.queryByRole('radio', { name: 'Tools' })).toBeNull();
    await fill('Search categories', 'puzzle');
    await press('Games', 'radio');
    await screen.findByRole('button', { name: 'Category: Games' });
  });

  test('keeps what was typed through a failed save and a restart, until it is discarded', async () => {
    await openAddApp();
    await fillInFernlog();
    network.goOffline();
    await press('Save and list');
    await screen.findByText(/can’t be reached/);

    await restartApp('/apps/new');
    await screen.findByText('Draft restored');
    expect([valueOf('App name'), valueOf('Group link')]).toEqual(['Fernlog', GROUP]);

    await press('Close');
    await press('Discard');
    await findHeading('Discover');
    await restartApp('/apps/new');
    await screen.findByLabelText('App name');
    expect(screen.getByLabelText('App name')).toHaveDisplayValue('');
  });

  test('makes one app, with the latest typing, when a reply is lost', async () => {
    const me = await openAddApp();
    await fillInFernlog();
    network.loseNextReply(/POST \/apps/);
    await press('Save and list');
    await screen.findByText(/can’t be reached/);

    await fill('Package name', `${PACKAGE}2`);
    await press('Save and list');
    await saved();
    expect(await appsOf(me)).toMatchObject([{ packageName: `${PACKAGE}2` }]);
  });

  test('starts blank once My Apps has shown that the lost save went through', async () => {
    await openAddApp();
    await fillInFernlog();
    network.loseNextReply(/POST \/apps/);
    await press('Save and list');
    await screen.findByText(/can’t be reached/);

    await restartApp('/my-apps');
    await screen.findByText('1 of 5 apps');
    await press('Add an app');
    await screen.findByLabelText('App name');
    expect(screen.getByLabelText('App name')).toHaveDisplayValue('');
  });

  test('names the app that already has the package', async () => {
    await listApp(await openAddApp(), { name: 'Old fern', packageName: PACKAGE });
    await fillInFernlog();
    await press('Save and list');
    await waitFor(() =>
      expect(screen.getByText(/Old fern already has this package name/)).toBeOnTheScreen(),
    );
  });

  test('leads back to where it was opened for, but never out of the app', async () => {
    await openAddApp('?returnTo=%2Frequests');
    await fillInFernlog();
    await press('Save and list');
    await waitFor(() => expect(currentRoute()).toBe('/requests'));

    const outside = ['https://example.com', '//example.com', '/\\example.com', '/\t/example.com'];
    expect(outside.filter(routeWithinApp)).toEqual([]);
  });

  test('says so before any typing when there is no room', async () => {
    const me = await createDeveloper();
    await Promise.all([1, 2, 3, 4, 5].map(() => listApp(me)));
    renderApp('/apps/new', { as: me });
    await press('Go to My Apps');
    await screen.findByRole('button', { name: 'Add an app' });
    expect(screen.getByRole('button', { name: 'Add an app' })).toBeDisabled();
  });
});

describe('Edit app', () => {
  const openEdit = async () => {
    const me = await createDeveloper();
    const app = await listApp(me);
    renderApp(`/apps/${app.id}/edit`, { as: me });
    return { me, app };
  };

  test('sends only what changed, so an edit made elsewhere stands', async () => {
    const { me, app } = await openEdit();
    await fill('Short description', 'A watering diary.');
    await me.api.updateApp({ params: { id: app.id }, body: { name: 'Fern diary' } });
    await press('Save');
    await saved();
    expect(await appsOf(me)).toMatchObject([
      { name: 'Fern diary', description: 'A watering diary.' },
    ]);
  });

  test('asks before a new package name starts the test again', async () => {
    const { me, app } = await openEdit();
    await fill('Package name', PACKAGE);
    await press('Save');
    await findHeading('Start the test again?');
    expect(await appsOf(me)).toMatchObject([{ packageName: app.packageName }]);

    await press('Start again');
    await saved();
    expect(await appsOf(me)).toMatchObject([{ packageName: PACKAGE }]);
  });

  test('does not open for someone else’s app', async () => {
    const { id } = await listApp(await createDeveloper());
    renderApp(`/apps/${id}/edit`, { as: await createDeveloper() });
    await waitFor(() => expect(screen.getByText('This is not one of your apps')).toBeOnTheScreen());
  });
});
