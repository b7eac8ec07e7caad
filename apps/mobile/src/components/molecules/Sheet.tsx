import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animations, icons, makeStyles, useLargeText, useReducedMotion } from '@/theme';
import { Column, IconButton, Row, Text } from '../atoms';
import { Overlay } from './Overlay';
import { useDragToClose } from './useDragToClose';

type Props = {
  visible: boolean;
  title: string;
  /** Called for the cross, the scrim, a downward drag, Back and Escape. */
  onClose: () => void;
  /** Stays above the scrolling body. The sheet is then full height, so filtering can't move it. */
  toolbar?: ReactNode;
  /** Stays below the scrolling body, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

const OpenSheet = ({ title, onClose, toolbar, footer, children }: Omit<Props, 'visible'>) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const moving = !useReducedMotion();
  const largeText = useLargeText();
  const { dragGesture, dragStyle } = useDragToClose(onClose);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  return (
    <Overlay label={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, moving && animations.fadeIn]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <Animated.View style={[styles.stage, { paddingTop: top }, dragStyle]}>
          <Animated.View
            style={[
              styles.sheet,
              toolbar ? styles.fill : null,
              { paddingBottom: bottom },
              moving && animations.rise,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row spread align="flex-start" style={styles.header}>
                  <Text
                    role="heading"
                    variant={largeText ? 'strong' : 'title'}
                    numberOfLines={3}
                    style={styles.title}
                  >
                    {title}
                  </Text>
                  <IconButton icon={icons.x} label="Close" tone="secondary" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setContentHeight(height)}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="sm" style={[styles.footer, isScrollable && styles.dividedFooter]}>
                {footer}
              </Column>
            ) : null}
          </Animated.View>
          {/* It follows the sheet, so that focus starts on the sheet's own first control. */}
          <Pressable
            testID="scrim"
            accessible={false}
            focusable={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

export const Sheet = ({ visible, ...props }: Props) => (visible ? <OpenSheet {...props} /> : null);

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    marginTop: space.xxl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: space.xxl,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.textTertiary,
    opacity: 0.4,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { marginVertical: space.md - 1 },
  toolbar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.card },
  dividedFooter: { borderColor: colors.line },
}));
