import { fireEvent, screen } from '@testing-library/react-native';
import { codesSentTo, fill, press } from '../support';

export const askForCode = async (email: string) => {
  await press('Sign in with email');
  await fill('Email address', email);
  await press('Send code');
  return screen.findByLabelText('Sign-in code');
};

export const signInAs = async (email: string) => {
  const field = await askForCode(email);
  const [code] = await codesSentTo(email.trim().toLowerCase());
  fireEvent.changeText(field, code);
};
