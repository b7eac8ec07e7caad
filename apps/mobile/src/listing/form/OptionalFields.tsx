import { MAX_LENGTH } from '@turnabout/shared';
import { type ReactNode, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Divider } from '@/components/atoms';
import { Collapsible, ControlledField, Note, RowGroup, SwitchRow } from '@/components/molecules';
import { AndroidVersionField } from '@/components/organisms/listing';
import { space } from '@/theme';
import { changedFields, type ListingForm, typedValuesOf } from './values';

type Props = { form: ListingForm };

type FoldProps = Props & { name: 'needs' | 'instructions'; title: string; children: ReactNode };

const SWITCHES = [
  { name: 'needs.costsMoney', label: 'It costs money', detail: 'Closed testers are charged too.' },
  { name: 'needs.needsLogin', label: 'It needs a login', detail: 'Testers must have an account.' },
] as const;

/** Folded away while it is blank. An error holds it open. */
const Fold = ({ form, name, title, children }: FoldProps) => {
  const { errors } = useFormState({ control: form.control });
  const [isOpen, setOpen] = useState(() =>
    changedFields(typedValuesOf(), form.getValues()).includes(name),
  );
  return (
    <Collapsible title={title} open={isOpen || name in errors} onToggle={setOpen}>
      <Column gap="lg" style={styles.fold}>
        {children}
      </Column>
    </Collapsible>
  );
};

export const OptionalFields = ({ form, form: { control } }: Props) => (
  <Column>
    <Divider />
    <Fold form={form} name="needs" title="What testers need (optional)">
      <Note>Developers see this before they agree to a swap.</Note>
      <Controller
        control={control}
        name="needs.minAndroid"
        render={({ field }) => (
          <AndroidVersionField value={field.value} onChange={field.onChange} />
        )}
      />
      <ControlledField
        control={control}
        name="needs.languages"
        label="Languages"
        placeholder="Any"
        limit={MAX_LENGTH.testerNeed}
      />
      <ControlledField
        control={control}
        name="needs.countries"
        label="Countries"
        placeholder="All"
        limit={MAX_LENGTH.testerNeed}
      />
      <RowGroup>
        {SWITCHES.map(({ name, ...words }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow {...words} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </RowGroup>
    </Fold>
    <Divider />
    <Fold form={form} name="instructions" title="What to try (optional)">
      <ControlledField
        control={control}
        name="instructions"
        label="Things to try"
        placeholder="Add a plant, then set a reminder for it."
        hint="Only active partners see this."
        limit={MAX_LENGTH.instructions}
        multiline
      />
    </Fold>
  </Column>
);

const styles = StyleSheet.create({
  fold: { paddingBottom: space.lg },
});
