import { type Admission, ADMISSION_LABELS, ADMISSIONS, readListingText } from '@turnabout/shared';
import { useController } from 'react-hook-form';
import { Field, SegmentedControl } from '@/components/molecules';
import { AddressField } from './AddressField';
import type { Paste } from './usePaste';
import type { ListingForm } from './values';

type Props = { form: ListingForm; paste: Paste };

const LABEL = 'How testers get in';
const OPTIONS = ADMISSIONS.map((value) => ({ value, label: ADMISSION_LABELS[value] }));

const HINTS: Record<Admission, string> = {
  email_list: 'You add each partner’s email in the Play Console.',
  google_group: 'Partners join your group by themselves.',
};

const GroupLinkField = ({ form, paste }: Props) => {
  const { field, fieldState } = useController({ control: form.control, name: 'groupLink' });
  const { groupLink } = readListingText(field.value);
  return (
    <AddressField
      form={form}
      paste={paste}
      name="groupLink"
      label="Group link"
      placeholder="https://groups.google.com/g/…"
      offer={
        groupLink && fieldState.invalid
          ? { label: 'Use this group’s link', value: groupLink }
          : undefined
      }
      warning={
        field.value && !groupLink
          ? { message: 'This does not look like the link of a Google Group.' }
          : undefined
      }
    />
  );
};

export const AdmissionFields = ({ form, paste }: Props) => {
  const { value, onChange } = useController({ control: form.control, name: 'admission' }).field;
  return (
    <>
      <Field label={LABEL} hint={HINTS[value]}>
        <SegmentedControl
          kind="radio"
          label={LABEL}
          options={OPTIONS}
          value={value}
          onChange={onChange}
        />
      </Field>
      {value === 'google_group' ? <GroupLinkField form={form} paste={paste} /> : null}
    </>
  );
};
