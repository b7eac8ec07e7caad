import type { OwnApp } from '@turnabout/shared';
import { useState } from 'react';
import { Card, Column } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { OwnAppCard, type ReceiptState } from '@/components/organisms/listing';
import { useNow } from '@/time';
import { ConsoleChecklist } from './ConsoleChecklist';
import { dismissConsoleReminder, useConsoleReminder } from './consoleReminder';
import { OwnAppMenu } from './OwnAppMenu';
import { shareRecruitingPost } from './recruitingPost';
import { openAppPage } from './routes';
import { setListed } from './setListed';

type Props = { app: OwnApp; receipt: ReceiptState | undefined };

export const MyApp = ({ app, receipt }: Props) => {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isReminding = useConsoleReminder(({ appId }) => appId === app.id);

  return (
    <Column gap="md">
      <OwnAppCard
        app={app}
        now={useNow()}
        receipt={receipt}
        onFindPartners={() => openAppPage(app.id, 'testers')}
        onEdit={() => openAppPage(app.id, 'edit')}
        onBoost={() => openAppPage(app.id, 'boost')}
        onShare={() => shareRecruitingPost(app)}
        onList={() => setListed(app, true)}
        onMore={() => setMenuOpen(true)}
      />
      {isReminding ? (
        <Card tone="accent">
          <Section title="Next, in the Play Console">
            <ConsoleChecklist app={app} onDone={dismissConsoleReminder} />
          </Section>
        </Card>
      ) : null}
      <OwnAppMenu
        app={app}
        awaitsBoost={receipt === 'waiting'}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </Column>
  );
};
