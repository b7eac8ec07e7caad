import { MAX_LENGTH } from '@turnabout/shared';
import { ControlledField } from '@/components/molecules';
import type { ProfileForm } from './useProfileForm';

type Props = { form: ProfileForm };

export const ProfileFields = ({ form: { control, setFocus } }: Props) => (
  <>
    <ControlledField
      control={control}
      name="displayName"
      label="Display name"
      placeholder="Your name, or your studio’s"
      limit={MAX_LENGTH.displayName}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('bio')}
    />
    <ControlledField
      control={control}
      name="bio"
      label="Short bio (optional)"
      placeholder="What you build, and which devices you test on"
      limit={MAX_LENGTH.bio}
      multiline
    />
  </>
);
