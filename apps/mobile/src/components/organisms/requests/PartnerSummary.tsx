import type { AppLabel, Developer, TesterNeeds } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { AppIcon, Column } from '../../atoms';
import { NameRow } from '../../molecules';
import { NeedsNote } from './NeedsNote';
import { OwnerRecord } from './OwnerRecord';

type Props = {
  app: AppLabel & { needs: TesterNeeds };
  owner: Developer;
  trailing?: ReactNode;
  onExplainRecord?: () => void;
};

/** What someone should know before they agree: the app, its owner's record and what it needs. */
export const PartnerSummary = ({ app, owner, trailing, onExplainRecord }: Props) => (
  <Column gap="sm">
    <NameRow
      leading={<AppIcon name={app.name} uri={app.iconUrl} />}
      name={app.name}
      detail={owner.displayName}
      trailing={trailing}
    >
      <OwnerRecord owner={owner} onExplain={onExplainRecord} />
    </NameRow>
    <NeedsNote needs={app.needs} />
  </Column>
);
