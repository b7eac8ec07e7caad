import { fireEvent, screen } from '@testing-library/react-native';

// Each gesture queries again after waiting, because an event on an unmounted element is ignored.

export const press = async (name: string | RegExp, role = 'button') => {
  const options = { name, disabled: false, busy: false };
  await screen.findByRole(role, options);
  return fireEvent.press(screen.getByRole(role, options));
};

export const fill = async (label: string | RegExp, text: string) => {
  await screen.findByLabelText(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
};

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });
