import { SIGN_IN_CODE_DIGITS } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { ControlledField } from '@/components/molecules';
import { FormError, StepIntro } from '@/components/organisms/auth';
import { FormPage } from '@/components/templates';
import { icons } from '@/theme';
import { useAddressForm, type Channel } from './useAddressForm';

const CHANNELS = {
  email: {
    intro: { icon: icons.mail, title: 'What’s your email?' },
    field: {
      label: 'Email address',
      hint: 'Other developers never see it.',
      placeholder: 'name@example.com',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    intro: { icon: icons.smartphone, title: 'What’s your number?' },
    field: {
      label: 'Phone number',
      hint: 'Start with your country code. Other developers never see it.',
      placeholder: '+44 7400 123456',
      inputMode: 'tel',
      autoComplete: 'tel',
    },
  },
} as const;

type Props = { channel: Channel; onSent: () => void; onBack: () => void };

export const AddressStep = ({ channel, onSent, onBack }: Props) => {
  const { control, error, submit, isSending } = useAddressForm(channel, onSent);
  const { intro, field } = CHANNELS[channel];
  return (
    <FormPage
      onBack={onBack}
      footer={
        <>
          <FormError message={error} />
          <Button label="Send code" busy={isSending} onPress={submit} />
        </>
      }
    >
      <StepIntro {...intro}>
        We’ll send you an {SIGN_IN_CODE_DIGITS}-digit code, so there’s no password to keep. If
        you’re new here, this creates your account.
      </StepIntro>
      <ControlledField
        {...field}
        control={control}
        name={channel}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </FormPage>
  );
};
