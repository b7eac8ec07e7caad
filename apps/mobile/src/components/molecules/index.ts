/** Molecules join atoms, and take plain values rather than records. */
export type { Action } from './action';
export { ButtonRow } from './ButtonRow';
export { ConfirmSheet } from './ConfirmSheet';
export { DetailSkeleton } from './DetailSkeleton';
export { Emblem } from './Emblem';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { ListSkeleton } from './ListSkeleton';
export { Note } from './Note';
export { OfflineBanner } from './OfflineBanner';
export { Sheet } from './Sheet';
export { TabBar } from './TabBar';
export { showToast, hideToast } from './toast';
export { ToastHost } from './ToastHost';
