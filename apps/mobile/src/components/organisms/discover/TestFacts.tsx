import { TEST_DAYS, type App } from '@turnabout/shared';
import { FactRow, RowGroup, Section } from '../../molecules';

type Props = { app: App };

export const TestFacts = ({ app: { packageName, admission, testLink, needs } }: Props) => (
  <Section title="To test it">
    <RowGroup>
      {needs.costsMoney ? <FactRow label="Price" value="Costs money" /> : null}
      {needs.minAndroid ? <FactRow label="Android" value={`${needs.minAndroid} or newer`} /> : null}
      {needs.languages ? <FactRow label="Languages" value={needs.languages} /> : null}
      {needs.countries ? <FactRow label="Countries" value={needs.countries} /> : null}
      {needs.needsLogin ? <FactRow label="Account" value="Needs a login" /> : null}
      <FactRow label="Package" value={packageName} />
      <FactRow
        label="Getting in"
        value={admission === 'google_group' ? 'Google Group' : 'Email list'}
      />
      <FactRow label="Test link" value={new URL(testLink).host} />
      <FactRow label="You both give" value={`A screenshot a day, ${TEST_DAYS} days`} />
    </RowGroup>
  </Section>
);
