import type { OwnApp } from '@turnabout/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { MenuSheet, showToast } from '@/components/molecules';
import {
  type CropArea,
  CropSheet,
  IconSlot,
  type SizedPicture,
} from '@/components/organisms/listing';
import type { Picked } from '@/pictures';
import { icons } from '@/theme';
import { NEW_APP } from '../form/drafts';
import { cutIcon, measure } from './cutIcon';
import { pickIcon, recoverIcon } from './pickIcon';
import { useDraftIcon } from './useDraftIcon';

type Props = { app: OwnApp | undefined };

const complain = (message: string) => showToast({ message, tone: 'danger' });

const complainOfPicture = () => complain('That picture could not be used. Choose another.');

export const IconField = ({ app }: Props) => {
  const draftId = app?.id ?? NEW_APP;
  const icon = useDraftIcon(app);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [cropping, setCropping] = useState<SizedPicture>();
  /** What the icon was cut from, so that it can be cut again. */
  const [source, setSource] = useState<SizedPicture>();

  const cut = async (picture: SizedPicture, area: CropArea) => {
    try {
      await icon.set(await cutIcon(picture.uri, area));
      setSource(picture);
    } catch {
      complainOfPicture();
    }
    setCropping(undefined);
  };

  const take = async (picked: Picked | undefined) => {
    picked?.problems.forEach(complain);
    const file = picked?.files[0];
    const picture = file && (await measure(file.uri).catch(complainOfPicture));
    if (!picture) return;
    if (picture.width === picture.height)
      await cut(picture, { ...picture, originX: 0, originY: 0 });
    else setCropping(picture);
  };

  const takeRecovered = useEffectEvent(take);
  useEffect(() => {
    void recoverIcon(draftId).then((picked) => takeRecovered(picked));
  }, [draftId]);

  const choose = () => pickIcon(draftId).then(take);
  const cropAgain = { label: 'Crop', icon: icons.crop, onPress: () => setCropping(source) };

  return (
    <>
      <IconSlot uri={icon.uri} onPress={() => (icon.uri ? setMenuOpen(true) : void choose())} />
      <MenuSheet
        visible={isMenuOpen}
        title="Icon"
        onClose={() => setMenuOpen(false)}
        items={[
          { label: 'Replace', icon: icons.imagePlus, onPress: choose },
          ...(source ? [cropAgain] : []),
          { label: 'Remove', icon: icons.trash, danger: true, onPress: () => icon.set(null) },
        ]}
      />
      {cropping ? (
        <CropSheet
          picture={cropping}
          onCrop={(area) => cut(cropping, area)}
          onClose={() => setCropping(undefined)}
        />
      ) : null}
    </>
  );
};
