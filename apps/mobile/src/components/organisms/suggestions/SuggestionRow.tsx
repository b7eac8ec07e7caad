import { countOf, TESTERS_NEEDED, type Suggestion } from '@turnabout/shared';
import { memo } from 'react';
import { icons, makeStyles, useLargeText } from '@/theme';
import { Button, Card, Checkbox, Column, Row, Touchable } from '../../atoms';
import { Note } from '../../molecules';
import { LAST_ACTIVE_LABELS } from '../discover/lastActive';
import { PartnerSummary } from '../requests';

type Props = {
  suggestion: Suggestion;
  checked: boolean;
  onToggle: (ownerId: string) => void;
  onOpen: (appId: string) => void;
};

export const SuggestionRow = memo(function SuggestionRow({
  suggestion,
  checked,
  onToggle,
  onOpen,
}: Props) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { id, name, owner, testerCount } = suggestion;
  const short = TESTERS_NEEDED - testerCount;
  const need = short > 0 ? `needs ${countOf(short, 'tester')}` : 'has enough testers';
  return (
    <Card testID="suggestion" style={checked ? styles.checked : null}>
      <Touchable role="checkbox" aria-checked={checked} onPress={() => onToggle(owner.id)}>
        <Row>
          <Column fill>
            <PartnerSummary app={suggestion} owner={owner} />
          </Column>
          <Checkbox checked={checked} />
        </Row>
      </Touchable>
      <Row spread wrap={largeText}>
        <Column style={styles.note}>
          <Note icon={icons.clock}>{`${LAST_ACTIVE_LABELS[owner.lastActive]} · ${need}`}</Note>
        </Column>
        <Button
          label="Details"
          aria-label={`Details of ${name}`}
          variant="text"
          size="pill"
          onPress={() => onOpen(id)}
        />
      </Row>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  note: { flexShrink: 1 },
  checked: { borderColor: colors.accent },
}));
