import { zodResolver } from '@hookform/resolvers/zod';
import { signInAddressSchema } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { showErrorOnForm } from '@/api';
import { useSinglePress } from '@/components/atoms';
import { sendCode, usePendingCode } from './pendingCode';

export type Channel = 'email' | 'phone';

export const useAddressForm = (channel: Channel, onSent: () => void) => {
  const lastAddress = usePendingCode((pending) => pending?.address[channel]);
  const form = useForm({
    resolver: zodResolver(signInAddressSchema),
    defaultValues: { [channel]: lastAddress ?? '' },
  });
  const { press: submit, running: isSending } = useSinglePress(
    form.handleSubmit((address) =>
      sendCode(address).then(onSent, (error: unknown) => showErrorOnForm(form, error)),
    ),
  );
  return { control: form.control, error: form.formState.errors.root?.message, submit, isSending };
};
