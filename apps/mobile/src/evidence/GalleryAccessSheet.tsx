import { openSettings } from 'expo-linking';
import { Button, Text } from '@/components/atoms';
import { Sheet, showToast } from '@/components/molecules';
import { icons } from '@/theme';

type Props = { visible: boolean; onChoose: () => unknown; onClose: () => void };

const goToSettings = () =>
  openSettings().catch(() =>
    showToast({ message: 'Open Settings, then Apps, Turnabout and Permissions.', tone: 'warning' }),
  );

export const GalleryAccessSheet = ({ visible, onChoose, onClose }: Props) => (
  <Sheet
    visible={visible}
    title="Gallery access is off"
    onClose={onClose}
    footer={
      <>
        <Button label="Choose screenshots" icon={icons.images} onPress={onChoose} />
        <Button label="Open settings" variant="outline" onPress={goToSettings} />
      </>
    }
  >
    <Text tone="secondary">
      Turnabout asks for your gallery so that you can choose the screenshots that show your testing.
      It sends only those that you choose.
    </Text>
    <Text tone="secondary">
      Allow access in settings, or choose with Android’s own picker, which works without it.
    </Text>
  </Sheet>
);
