import type { ServiceInfo } from '@turnabout/shared';
import { icons } from '@/theme';
import { MenuRow, RowGroup } from '../../molecules';

type Props = { operator: ServiceInfo['operator']; onCopy: () => unknown };

export const ContactCard = ({ operator: { name, contact }, onCopy }: Props) => (
  <RowGroup title="Who runs this service">
    <MenuRow
      icon={icons.mail}
      label={name}
      detail={contact}
      value="Copy"
      trailingIcon={icons.copy}
      onPress={onCopy}
    />
  </RowGroup>
);
