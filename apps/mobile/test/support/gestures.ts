import { fireEvent, screen } from '@testing-library/react-native';

/** Each waits for its element to appear. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));

export const fill = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });
