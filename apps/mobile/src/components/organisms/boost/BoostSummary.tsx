import { boostEndAfterPurchase, type OwnApp, runningBoostEnd } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { calendarDate } from '@/time';
import { AppIcon, Button } from '../../atoms';
import { FactRow, NameRow, RowGroup } from '../../molecules';

type Props = { app: OwnApp; now: Date; onChange?: () => void };

export const BoostSummary = ({ app, now, onChange }: Props) => {
  const end = runningBoostEnd(app, now);
  return (
    <RowGroup>
      <View style={styles.app}>
        <NameRow
          leading={<AppIcon name={app.name} uri={app.iconUrl} size={32} />}
          name={app.name}
          trailing={
            onChange ? (
              <Button label="Change" variant="text" size="pill" onPress={onChange} />
            ) : null
          }
        />
      </View>
      <FactRow
        label={end ? 'Boosted now until' : 'Now'}
        value={end ? calendarDate(end, now) : 'Not boosted'}
      />
      <FactRow
        label="After this purchase"
        value={`Until ${calendarDate(boostEndAfterPurchase(app, now), now)}`}
        strong
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  app: { paddingVertical: space.md },
});
