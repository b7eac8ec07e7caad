import type { AppLabel } from '@turnabout/shared';
import { icons } from '@/theme';
import { AppIcon, Column, Icon, Name, Touchable } from '../../atoms';
import { RowGroup, Section } from '../../molecules';
import { rowStyles } from '../../molecules/rowStyles';

type Props = { apps: AppLabel[]; onOpen: (id: string) => void };

export const OtherApps = ({ apps, onOpen }: Props) =>
  apps.length > 0 ? (
    <Section title="More by this developer">
      <RowGroup>
        {apps.map(({ id, name, iconUrl }) => (
          <Touchable key={id} role="link" onPress={() => onOpen(id)} style={rowStyles.row}>
            <AppIcon name={name} uri={iconUrl} size={36} />
            <Column fill>
              <Name>{name}</Name>
            </Column>
            <Icon icon={icons.chevronRight} size={16} tone="tertiary" />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  ) : null;
