import { Card, Text } from '@/components/atoms';
import { ConfirmSheet, Note } from '@/components/molecules';
import { icons } from '@/theme';
import { follow, useLinkQuestion } from './openLink';

// On Android such a host is not turned into punycode, so it can pass for a familiar one.
const NON_ASCII = /[^ -~]/;

const close = () => useLinkQuestion.setState({ isAsking: false });

export const LinkSheet = () => {
  const { isAsking, url } = useLinkQuestion();
  if (!url) return null;
  return (
    <ConfirmSheet
      visible={isAsking}
      title="Open this link?"
      message="It leads out of Turnabout. Go on only if you trust this site."
      confirmLabel="Open link"
      onClose={close}
      onConfirm={() => {
        close();
        follow(url);
      }}
    >
      <Card tone="neutral">
        <Text variant="heading">{url.host}</Text>
        <Text variant="small" tone="secondary" numberOfLines={3}>
          {url.origin + url.pathname + url.search}
        </Text>
      </Card>
      {NON_ASCII.test(url.host) ? (
        <Note icon={icons.triangleAlert} tone="warning">
          This address has unusual letters, which can imitate another site’s name.
        </Note>
      ) : null}
    </ConfirmSheet>
  );
};
