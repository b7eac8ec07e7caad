import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { showErrorOnForm } from '@/api';
import { updateMe } from './queries';

export const useProfileForm = (
  start: { displayName: string; bio: string },
  onSaved: () => void,
) => {
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: start,
    mode: 'onTouched',
  });
  const save = form.handleSubmit((profile) =>
    updateMe(profile).then(onSaved, (error: unknown) => showErrorOnForm(form, error)),
  );
  return { form, save };
};

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];
