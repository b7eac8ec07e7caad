import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/api';
import { showToast, SwitchRow } from '@/components/molecules';
import { updateMe } from '@/profile';

type Props = {
  label: string;
  detail?: string;
  saved: boolean;
  toChanges: (isOn: boolean) => Parameters<typeof updateMe>[0];
};

/** A switch for something the account holds. It moves at once, and back if it cannot be saved. */
export const PreferenceSwitch = ({ saved, toChanges, ...row }: Props) => {
  const { mutate, isPending, variables } = useMutation({
    // Quick taps are saved in order, so the last one stands.
    scope: { id: 'preferences' },
    mutationFn: (isOn: boolean) => updateMe(toChanges(isOn)),
    onError: (error) =>
      showToast({ title: 'That wasn’t saved', message: messageOf(error), tone: 'danger' }),
  });
  return <SwitchRow {...row} value={isPending ? variables : saved} onChange={mutate} />;
};
