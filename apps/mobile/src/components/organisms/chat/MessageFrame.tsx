import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, icons, makeStyles } from '@/theme';
import { Icon, Touchable } from '../../atoms';

const LONG_PRESS_MS = 400;
const SWIPE_START = 16;
const SWIPE_TO_REPLY = 56;

type Props = {
  /** Who said what, for a screen reader. */
  label: string;
  isMine: boolean;
  /** Undefined unless messages are being selected. */
  isSelected?: boolean;
  isHighlighted: boolean;
  onToggle: () => void;
  /** Left out for a message that cannot be answered. */
  onReply?: () => void;
  children: ReactNode;
};

/** A message's whole row. A long-press selects it, and a swipe to the left answers it. */
export const MessageFrame = ({
  label,
  isMine,
  isSelected,
  isHighlighted,
  onToggle,
  onReply,
  children,
}: Props) => {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: -pull.get() }] }));
  const revealed = useAnimatedStyle(() => ({ opacity: pull.get() / SWIPE_TO_REPLY }));

  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.LongPress()
          .enabled(!isSelecting)
          .minDuration(LONG_PRESS_MS)
          .withTestId(`hold ${label}`)
          .runOnJS(true)
          .onStart(onToggle),
        Gesture.Pan()
          .enabled(!isSelecting && onReply !== undefined)
          .activeOffsetX(-SWIPE_START)
          .failOffsetY([-SWIPE_START, SWIPE_START])
          .runOnJS(true)
          .onUpdate(({ translationX }) =>
            pull.set(Math.min(Math.max(-translationX, 0), SWIPE_TO_REPLY)),
          )
          .onEnd(({ translationX }, isReleased) => {
            if (isReleased && -translationX >= SWIPE_TO_REPLY) onReply?.();
            pull.set(withTiming(0, { duration: durations.quick }));
          }),
      ),
    [isSelecting, label, onReply, onToggle, pull],
  );

  return (
    <View style={[isHighlighted && styles.highlighted, isSelected && styles.selected]}>
      <Animated.View style={[styles.replyMark, revealed]}>
        <Icon icon={icons.reply} tone="accent" />
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View
          role="article"
          aria-label={label}
          aria-hidden={isSelecting}
          style={[styles.content, pulled]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
      {isSelecting ? (
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onToggle}
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            isMine ? styles.markLeft : styles.markRight,
          ]}
        >
          <Icon
            icon={isSelected ? icons.circleCheck : icons.circle}
            size={22}
            tone={isSelected ? 'accent' : 'tertiary'}
          />
        </Touchable>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  highlighted: { backgroundColor: colors.warningTint },
  selected: { backgroundColor: colors.accentTint },
  replyMark: { position: 'absolute', top: 0, bottom: 0, right: space.xl, justifyContent: 'center' },
  cover: {
    minHeight: 0,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: 0,
    outlineOffset: -2,
  },
  markLeft: { alignItems: 'flex-start' },
  markRight: { alignItems: 'flex-end' },
}));
