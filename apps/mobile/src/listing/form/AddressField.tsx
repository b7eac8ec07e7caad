import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { Chip, Column, Row } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { icons } from '@/theme';
import type { PastedField } from './pasting';
import type { Paste } from './usePaste';
import { fillField, type ListingForm } from './values';

type Props = Pick<
  ComponentProps<typeof FormField>,
  'label' | 'placeholder' | 'hint' | 'warning'
> & {
  form: ListingForm;
  paste: Paste;
  name: PastedField;
  /** A value that one tap puts in. */
  offer?: { label: string; value: string };
};

/** A field for a package name or a link, into which anything may be pasted. */
export const AddressField = ({ form, paste, name, offer, ...words }: Props) => {
  const {
    field: { ref, value, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Column>
      <FormField
        {...words}
        ref={ref}
        value={value}
        valid={value !== ''}
        error={fieldState.error?.message}
        onBlur={onBlur}
        onChangeText={(text) => paste.changeField(name, text)}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {offer ? (
        <Row>
          <Chip
            label={offer.label}
            icon={icons.link}
            onPress={() => fillField(form, name, offer.value)}
          />
        </Row>
      ) : null}
    </Column>
  );
};
