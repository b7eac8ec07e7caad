export { ConnectionBanner } from './ConnectionBanner';
export { outbox, useOutboxEntries } from './deviceOutbox';
export { clearDraft, readDraft, saveDraft, useDraft, useHasDraft, type DraftKind } from './drafts';
export { listState, usePagedListState } from './listState';
export type { OutboxEntry, OutboxKind } from './outboxEntry';
export { byCursor, fetchAllPages, itemsOf } from './paging';
export { isRefetchingOnMount, queryClient, refreshTopics } from './queryClient';
export { useDetailQuery } from './useDetailQuery';
