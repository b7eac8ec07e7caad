import type { ProofToReview } from '@turnabout/shared';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { icons, space } from '@/theme';
import { AppIcon, Button, Column, IconButton, Name, Row, Text } from '../../atoms';
import { Note } from '../../molecules';
import { EvidenceFlags } from '../evidence';

/** A long note scrolls, so that the screenshot keeps most of the screen. */
const SHARE_OF_SCREEN = 0.23;

type Props = {
  proof: ProofToReview;
  /** Given when the header has no room for it. */
  timing?: string;
  onCompare: () => void;
  onReply: () => void;
  onReport: () => void;
};

export const ProofDetails = ({ proof, timing, onCompare, onReply, onReport }: Props) => (
  <ScrollView
    tabIndex={0}
    persistentScrollbar
    style={[styles.scroller, { maxHeight: useWindowDimensions().height * SHARE_OF_SCREEN }]}
    contentContainerStyle={styles.details}
  >
    <Row>
      <AppIcon name={proof.app.name} uri={proof.app.iconUrl} size={24} />
      <Column fill>
        <Name variant="label" tone="secondary">
          {proof.app.name}
        </Name>
      </Column>
      {proof.note ? <Button label="Reply" variant="text" size="pill" onPress={onReply} /> : null}
      <IconButton
        icon={icons.flag}
        label="Report this evidence"
        tone="tertiary"
        onPress={onReport}
        style={styles.report}
      />
    </Row>
    <EvidenceFlags evidence={proof} onCompare={onCompare} />
    {proof.note ? (
      <Text align="auto" selectable>
        {proof.note}
      </Text>
    ) : null}
    {proof.earlierReason ? (
      <Note icon={icons.rotateCcw}>Sent again after you said: {proof.earlierReason}</Note>
    ) : null}
    {timing ? <Note icon={icons.clock}>{timing}</Note> : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  // It reaches the bar's edges, so that it clips no button's touch area.
  scroller: { marginHorizontal: -space.lg, marginTop: -space.md },
  details: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  report: { margin: -space.md, marginLeft: -space.sm },
});
