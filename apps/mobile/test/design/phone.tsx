import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

export const INSET = 48;

const insets = { top: INSET, bottom: INSET, left: 0, right: 0 };

const SystemBars = ({ children }) => (
  <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
);

export const renderOnPhone = (part) => render(part, { wrapper: SystemBars });

export const nativeViews = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
