import type { Conversation } from '@turnabout/shared';
import { useState } from 'react';
import { IconButton } from '@/components/atoms';
import { MenuSheet } from '@/components/molecules';
import { PartnerTitle } from '@/components/organisms/chat';
import { PageHeader } from '@/components/templates';
import { goBack } from '@/navigation';
import { openSwap } from '@/partnerships/routes';
import { useSafety } from '@/safety';
import { icons } from '@/theme';
import { useIsPartnerTyping } from './useConversation';

type Props = { conversation: Conversation; onSelect: () => void };

export const ChatHeader = ({ conversation, onSelect }: Props) => {
  const { partnershipId, partner, partnerApp, myApp, lastMessage } = conversation;
  const isTyping = useIsPartnerTyping(partnershipId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const safety = useSafety({ person: partner, about: { partnershipId } });
  const select = {
    label: 'Select messages',
    detail: 'To copy, reply or tag',
    icon: icons.listChecks,
    onPress: onSelect,
  };
  return (
    <>
      <PageHeader
        onBack={goBack}
        title={
          <PartnerTitle
            name={partner.displayName}
            detail={`${partnerApp.name} for ${myApp.name}`}
            isTyping={isTyping}
          />
        }
        actions={
          <IconButton
            icon={icons.ellipsisVertical}
            label="More"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <MenuSheet
        visible={isMenuOpen}
        title={partner.displayName}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'View partnership',
            icon: icons.handshake,
            onPress: () => openSwap(partnershipId),
          },
          ...(lastMessage ? [select] : []),
          ...safety.menuItems,
        ]}
      />
      {safety.sheets}
    </>
  );
};
