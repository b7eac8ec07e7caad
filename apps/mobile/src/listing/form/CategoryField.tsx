import { CATEGORY_LABELS } from '@turnabout/shared';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '@/components/molecules';
import { CategorySheet } from '@/components/organisms/listing';
import type { ListingForm } from './values';

type Props = { form: ListingForm };

export const CategoryField = ({ form }: Props) => {
  const { value, onChange } = useController({ control: form.control, name: 'category' }).field;
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <SelectField
        label="Category"
        value={value ? CATEGORY_LABELS[value] : undefined}
        onPress={() => setChoosing(true)}
      />
      <CategorySheet
        visible={isChoosing}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};
