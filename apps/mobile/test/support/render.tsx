import { render as renderBare } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE = {
  frame: { x: 0, y: 0, width: 400, height: 900 },
  insets: { top: 48, bottom: 48, left: 0, right: 0 },
};

/** Strings that were drawn outside `<Text>`. A browser shows them, but Android drops them. */
export const strayStrings = new Set<string>();

const findStrays = (node, parentType?: string) => {
  if (Array.isArray(node)) node.forEach((child) => findStrays(child, parentType));
  else if (typeof node === 'string' && parentType !== 'Text') strayStrings.add(node);
  else if (node?.children) findStrays(node.children, node.type);
};

/** Renders between system bars of 48. A stray string in any render fails the test. */
export const render = (ui: ReactElement) => {
  // Testing Library has an option for this check, but in 13.3.3 it throws on every mount.
  let check = () => {};
  const Phone = ({ children }) => (
    <Profiler id="strings" onRender={() => check()}>
      <SafeAreaProvider initialMetrics={PHONE}>{children}</SafeAreaProvider>
    </Profiler>
  );
  const view = renderBare(ui, { wrapper: Phone });
  check = () => findStrays(view.toJSON());
  check();
  return view;
};
