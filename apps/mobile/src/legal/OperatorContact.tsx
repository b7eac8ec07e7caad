import { useServiceInfo } from '@/auth';
import { Spinner } from '@/components/atoms';
import { Callout } from '@/components/molecules';
import { ContactCard } from '@/components/organisms/legal';
import { copyText } from '@/handoff';
import { icons } from '@/theme';

export const OperatorContact = () => {
  const { data, error, refetch } = useServiceInfo();
  if (data) {
    const { operator } = data;
    return <ContactCard operator={operator} onCopy={() => copyText(operator.contact)} />;
  }
  return error ? (
    <Callout
      icon={icons.cloudOff}
      title="The operator’s contact didn’t load"
      action={{ label: 'Retry', onPress: () => refetch() }}
    >
      {error.message}
    </Callout>
  ) : (
    <Spinner label="Loading the operator’s contact" />
  );
};
