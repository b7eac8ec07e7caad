import { MAX_LENGTH, type OwnApp } from '@turnabout/shared';
import { Column, Row } from '@/components/atoms';
import { ControlledField } from '@/components/molecules';
import { IconField } from '../icon/IconField';
import { AdmissionFields } from './AdmissionFields';
import { CategoryField } from './CategoryField';
import { OptionalFields } from './OptionalFields';
import { PackageFields } from './PackageFields';
import { PasteBox } from './PasteBox';
import { usePaste } from './usePaste';
import type { ListingForm } from './values';

type Props = { form: ListingForm; app: OwnApp | undefined };

export const ListingFields = ({ form, app }: Props) => {
  const paste = usePaste(form);
  return (
    <>
      <PasteBox paste={paste} />
      <Row gap="md" align="flex-start">
        <IconField app={app} />
        <Column fill>
          <ControlledField
            control={form.control}
            name="name"
            label="App name"
            limit={MAX_LENGTH.appName}
            autoCapitalize="words"
            autoComplete="off"
          />
        </Column>
      </Row>
      <PackageFields form={form} paste={paste} app={app} />
      <AdmissionFields form={form} paste={paste} />
      <CategoryField form={form} />
      <ControlledField
        control={form.control}
        name="description"
        label="Short description"
        placeholder="What it does, and who it is for."
        limit={MAX_LENGTH.description}
        multiline
      />
      <OptionalFields form={form} />
    </>
  );
};
