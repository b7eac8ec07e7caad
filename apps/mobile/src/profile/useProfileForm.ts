import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, userChangesSchema } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { showErrorOnForm } from '@/api';
import { updateMe } from './queries';

const formSchema = profileSchema.extend({ playEmail: userChangesSchema.shape.playEmail });

export const useProfileForm = (start: { displayName: string; bio: string; playEmail?: string }) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: start,
    mode: 'onTouched',
  });
  const save = (onSaved: () => void) =>
    form.handleSubmit((profile) =>
      updateMe(profile).then(onSaved, (error: unknown) => showErrorOnForm(form, error)),
    )();
  return { form, save };
};

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];
