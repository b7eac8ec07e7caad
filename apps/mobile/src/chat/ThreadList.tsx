import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type NativeScrollEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton } from '@/components/atoms';
import { ChatScrollView, ThreadEdge } from '@/components/organisms/chat';
import { icons, space, useReducedMotion } from '@/theme';
import type { Thread, ThreadView } from './client/Thread';
import { ThreadLine, type ThreadSetting } from './ThreadLine';
import type { ThreadRow } from './threadRows';
import { indexOfSeq } from './useThreadScroll';

/** Within this part of a screen from the end, the list follows new messages. */
const NEAR_THE_END = 0.15;
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 100 };
const CONTEXT_ROWS = 2;
const SHORT_TEXT = /^.{1,120}$/;

type Props = Pick<FlashListProps<ThreadRow>, 'onViewableItemsChanged'> & {
  ref: Ref<FlashListRef<ThreadRow>>;
  thread: Thread;
  view: ThreadView;
  rows: readonly ThreadRow[];
  setting: ThreadSetting;
  selectedKeys?: ReadonlySet<string>;
  highlightedSeq?: number;
  unreadCount: number;
  onGoToNewest: () => void;
};

/** The row to put at the top, a little before the message. Undefined opens the list at its end. */
const openingIndex = (rows: readonly ThreadRow[], seq?: number): number | undefined => {
  const index = seq === undefined ? -1 : indexOfSeq(rows, seq);
  if (index < 0) return undefined;
  const context = rows.slice(Math.max(index - CONTEXT_ROWS - 1, 0), index).reverse();
  const tall = context.findIndex((row) => row.type === 'message' && !SHORT_TEXT.test(row.text));
  return index - (tall < 0 ? context.length : tall);
};

const isFarFromEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + NEAR_THE_END);

export const ThreadList = ({
  thread,
  view,
  rows,
  setting,
  selectedKeys,
  highlightedSeq,
  unreadCount,
  onGoToNewest,
  ...list
}: Props) => {
  const { bottom } = useSafeAreaInsets();
  const [isAway, setIsAway] = useState(false);
  const hasFailed = view.failure !== undefined;
  const height = useRef<number>(undefined);

  /** The list follows small changes by itself, but not a composer that grows by many lines. */
  const stayAtEnd = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const hasShrunk = layout.height > 0 && layout.height < (height.current ?? 0);
    if (hasShrunk && !isAway && !view.hasNewer) onGoToNewest();
    height.current = layout.height;
  };

  return (
    <Column fill onLayout={stayAtEnd}>
      <FlashList
        testID="thread"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item: row }) => (
          <ThreadLine
            row={row}
            setting={setting}
            isSelected={row.type === 'message' ? selectedKeys?.has(row.key) : undefined}
            isHighlighted={
              row.type === 'message' &&
              row.stored !== undefined &&
              row.stored.seq === highlightedSeq
            }
          />
        )}
        renderScrollComponent={ChatScrollView}
        initialScrollIndex={openingIndex(rows, view.landing?.seq)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: view.hasNewer ? undefined : NEAR_THE_END,
          animateAutoScrollToBottom: !useReducedMotion(),
        }}
        onStartReached={() => void thread.loadOlder()}
        onStartReachedThreshold={1.5}
        onEndReached={view.hasNewer && !hasFailed ? () => void thread.loadNewer() : undefined}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={
          view.hasOlder ? (
            <ThreadEdge which="Earlier" hasFailed={hasFailed} onRetry={() => thread.loadOlder()} />
          ) : null
        }
        ListFooterComponent={
          view.hasNewer ? (
            <ThreadEdge which="Newer" hasFailed={hasFailed} onRetry={() => thread.loadNewer()} />
          ) : (
            <View style={styles.foot} />
          )
        }
        onScroll={({ nativeEvent }) => setIsAway(isFarFromEnd(nativeEvent))}
        viewabilityConfig={VIEWABILITY}
        keyboardShouldPersistTaps="handled"
        {...list}
      />
      {isAway || !view.isLatest ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.toNewest}>
          <IconButton
            icon={icons.arrowDown}
            label="Go to newest"
            variant="floating"
            count={unreadCount}
            onPress={onGoToNewest}
          />
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
};

const keyOf = (row: ThreadRow) => row.key;
const typeOf = (row: ThreadRow) => row.type;

const styles = StyleSheet.create({
  foot: { height: space.xs },
  toNewest: { position: 'absolute', right: space.lg, bottom: space.sm },
});
