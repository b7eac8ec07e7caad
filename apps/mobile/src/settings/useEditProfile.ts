import { showToast } from '@/components/molecules';
import { goBack, useLeaveGuard } from '@/navigation';
import { useProfileForm, type Me } from '@/profile';

export const useEditProfile = ({ displayName, bio, playEmail }: Me) => {
  const { form, save } = useProfileForm({
    displayName,
    bio: bio ?? '',
    playEmail: playEmail ?? '',
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const leave = () => {
    guard.allowLeaving();
    goBack();
    showToast({ message: 'Profile saved.', tone: 'good' });
  };

  return { form, save: () => save(leave), leaveSheet: guard.sheet };
};
