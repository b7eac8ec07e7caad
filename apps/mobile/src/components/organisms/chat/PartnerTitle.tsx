import { useLargeText } from '@/theme';
import { Avatar, Column, Name, Row } from '../../atoms';

type Props = { name: string; detail: string; isTyping: boolean };

export const PartnerTitle = ({ name, detail, isTyping }: Props) => {
  const largeText = useLargeText();
  return (
    <Row gap="md">
      {largeText ? null : <Avatar name={name} size={38} />}
      <Column fill>
        <Name role="heading" variant={largeText ? 'label' : 'strong'}>
          {name}
        </Name>
        <Name variant="caption" tone={isTyping ? 'accent' : 'tertiary'}>
          {isTyping ? 'typing…' : detail}
        </Name>
      </Column>
    </Row>
  );
};
