import type { Role } from 'react-native';

/** Android presses any focused control from a keyboard by itself. */
export const pressKeys: (role: Role, press?: () => void) => object = () => ({});
