import { tokenize } from 'linkifyjs';
import { InlineLink, Text } from '../../atoms';

/** A package name looks like a domain, so only what spells out its scheme is a link. */
const WEB_LINK = /^https?:\/\//i;

type Props = { text: string; isMine: boolean; onOpenLink: (link: string) => void };

export const MessageText = ({ text, isMine, onOpenLink }: Props) => (
  <Text align="auto" tone={isMine ? 'onAccent' : 'primary'} selectable={false}>
    {tokenize(text).map((token, index) => {
      const part = token.toString();
      return token.isLink && WEB_LINK.test(part) ? (
        <InlineLink key={index} inheritTone={isMine} onPress={() => onOpenLink(part)}>
          {part}
        </InlineLink>
      ) : (
        part
      );
    })}
  </Text>
);
