import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createDeveloper, fill, press, renderApp } from '../support';

export const PACKAGE = 'com.example.fernlog';
export const OPT_IN = `https://play.google.com/apps/testing/${PACKAGE}`;
export const GROUP = 'https://groups.google.com/g/fern-testers';
export const POST = `Testers wanted!\n1) ${GROUP}\n2) ${OPT_IN}.`;

export const valueOf = (label: string) => screen.getByLabelText(label).props.value;

export const appsOf = async (developer) => (await developer.api.listMyApps()).items;

export const openAddApp = async (query = '') => {
  const me = await createDeveloper();
  renderApp(`/apps/new${query}`, { as: me });
  await screen.findByLabelText('App name');
  return me;
};

export const paste = async (text: string) => {
  await setStringAsync(text);
  await press('Paste');
};

/** Leaves the form ready to save. */
export const fillInFernlog = async () => {
  await paste(POST);
  await screen.findByText('Filled 3 fields');
  await fill('App name', 'Fernlog');
  await press(/^Category/);
  await press('Lifestyle', 'radio');
};
