/** Templates place a screen's parts, and own its safe areas, scrolling and keyboard handling. */
export { BottomBar } from './BottomBar';
export { ChatPage } from './ChatPage';
export { FormPage } from './FormPage';
export { ListBody } from './ListBody';
export { Page } from './Page';
export { PageHeader } from './PageHeader';
export { ScrollBody } from './ScrollBody';
export { StackPage } from './StackPage';
export { TabPage } from './TabPage';
export { useAndroidBack } from './useAndroidBack';
