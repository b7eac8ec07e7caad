import { screen } from '@testing-library/react-native';

export const nativeViews = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
