import type { ProofToReview } from '@turnabout/shared';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { icons, space } from '@/theme';
import { AppIcon, Name, Row } from '../../atoms';
import { Note } from '../../molecules';
import { EvidenceFlags, EvidenceNote } from '../evidence';

/** A long note scrolls, so that the screenshot keeps most of the screen. */
const SHARE_OF_SCREEN = 0.2;

type Props = {
  proof: ProofToReview;
  onCompare: () => void;
  onReply: () => void;
};

export const ProofDetails = ({ proof, onCompare, onReply }: Props) => (
  <ScrollView
    tabIndex={0}
    persistentScrollbar
    style={[styles.scroller, { maxHeight: useWindowDimensions().height * SHARE_OF_SCREEN }]}
    contentContainerStyle={styles.details}
  >
    <Row>
      <AppIcon name={proof.app.name} uri={proof.app.iconUrl} size={20} />
      <Name variant="label" tone="secondary">
        {proof.app.name}
      </Name>
    </Row>
    <EvidenceFlags evidence={proof} onCompare={onCompare} />
    {proof.note ? <EvidenceNote note={proof.note} onReply={onReply} /> : null}
    {proof.earlierReason ? (
      <Note icon={icons.rotateCcw}>Sent again after you said: {proof.earlierReason}</Note>
    ) : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginBottom: -space.sm },
  details: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
