import { useController } from 'react-hook-form';
import { Button, Column, Text } from '@/components/atoms';
import { ChoiceRow, ControlledField, RowGroup, Sheet } from '@/components/molecules';
import { FormError } from '@/components/organisms/auth';
import { icons } from '@/theme';
import { groundsFor, OTHER_GROUND } from './grounds';
import type { SafetyTarget } from './target';
import { MAX_DETAILS, useReportForm } from './useReportForm';

type Props = { target: SafetyTarget; visible: boolean; onSent: () => void; onClose: () => void };

/** Keeps what was typed while it is hidden, so a stray tap on the scrim loses nothing. */
export const ReportSheet = ({ target, onSent, ...sheet }: Props) => {
  const { person, about } = target;
  const { form, send } = useReportForm(about, onSent);
  const { value: chosen, onChange: choose } = useController({
    control: form.control,
    name: 'ground',
  }).field;
  const { errors } = form.formState;
  const isListing = 'appId' in about;
  return (
    <Sheet
      {...sheet}
      title={isListing ? 'Report this listing' : `Report ${person.displayName}`}
      footer={
        <>
          <FormError message={(errors.ground ?? errors.root)?.message} />
          <Button label="Send report" icon={icons.flag} onPress={send} />
        </>
      }
    >
      <Text tone="secondary">
        {isListing
          ? 'Turnabout’s operator will look at it. The developer isn’t told.'
          : 'Turnabout’s operator will read this, with any chat and evidence you share. The developer isn’t told.'}
      </Text>
      <Column role="radiogroup" aria-label="What is wrong">
        <RowGroup>
          {groundsFor(target).map((ground) => (
            <ChoiceRow
              key={ground}
              kind="radio"
              label={ground}
              checked={ground === chosen}
              onPress={() => choose(ground)}
            />
          ))}
        </RowGroup>
      </Column>
      <ControlledField
        control={form.control}
        name="details"
        label={chosen === OTHER_GROUND ? 'What happened?' : 'What happened? (optional)'}
        limit={MAX_DETAILS}
        multiline
      />
    </Sheet>
  );
};
