import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { showToast, type MenuItem } from '@/components/molecules';
import { icons } from '@/theme';
import { BlockSheet } from './BlockSheet';
import { deletedPartnersQuery } from './deletedPartners';
import { blockedQuery } from './queries';
import { ReportSheet } from './ReportSheet';
import type { Person, SafetyTarget } from './target';
import { UnblockSheet } from './UnblockSheet';

type Step = 'report' | 'reportPutAside' | 'offerBlock' | 'block' | 'unblock';

type Safety = { menuItems: MenuItem[]; report: () => void; sheets: ReactNode };

/** Reporting and blocking for a screen: place `menuItems` or call `report`, and render `sheets`. */
export const useSafety = (target: SafetyTarget | undefined): Safety => {
  // The sheets hold on to the target that they opened with, whatever the screen moves on to.
  const [open, setOpen] = useState<{ target: SafetyTarget; step: Step }>();
  const { data: blocked = [] } = useQuery(blockedQuery);
  const { data: deleted = [] } = useQuery(deletedPartnersQuery);

  const isBlocked = ({ id }: Person) => blocked.some((person) => person.id === id);
  const canBlock = (person: Person) =>
    !isBlocked(person) && !deleted.some(({ partnerId }) => partnerId === person.id);
  const start = (step: Step) => () => setOpen(target && { target, step });
  const moveTo = (step: Step) => setOpen((current) => current && { ...current, step });
  const close = () => setOpen(undefined);

  const afterReport = (person: Person) => {
    if (canBlock(person)) {
      moveTo('offerBlock');
    } else {
      close();
      showToast({ message: 'Report sent. Thank you.', tone: 'good' });
    }
  };

  const sheetOf = (shown: SafetyTarget, step: Step) => {
    switch (step) {
      case 'report':
      case 'reportPutAside':
        return (
          <ReportSheet
            key={JSON.stringify(shown.about)}
            target={shown}
            visible={step === 'report'}
            onSent={() => afterReport(shown.person)}
            onClose={() => moveTo('reportPutAside')}
          />
        );
      case 'offerBlock':
      case 'block':
        return <BlockSheet target={shown} followsReport={step === 'offerBlock'} onClose={close} />;
      case 'unblock':
        return <UnblockSheet person={shown.person} onClose={close} />;
    }
  };

  const itemsOf = ({ person, about }: SafetyTarget): MenuItem[] => {
    const label = 'appId' in about ? 'Report listing' : 'Report partner';
    const items: MenuItem[] = [{ label, icon: icons.flag, onPress: start('report') }];
    if (canBlock(person)) {
      items.push({
        label: 'Block developer',
        icon: icons.ban,
        danger: true,
        onPress: start('block'),
      });
    } else if (isBlocked(person)) {
      items.push({ label: 'Unblock developer', icon: icons.userCheck, onPress: start('unblock') });
    }
    return items;
  };

  return {
    menuItems: target ? itemsOf(target) : [],
    report: start('report'),
    sheets: open ? sheetOf(open.target, open.step) : null,
  };
};
