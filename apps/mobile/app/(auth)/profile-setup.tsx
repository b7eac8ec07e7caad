import { useWatch } from 'react-hook-form';
import { signOut } from '@/auth';
import { leadToAddApp } from '@/auth/destination';
import { BrandMark, Button } from '@/components/atoms';
import { FormError, ProfilePreview, StepIntro, TermsNotice } from '@/components/organisms/auth';
import { FormPage } from '@/components/templates';
import { ProfileFields, useProfileForm } from '@/profile';

export default function ProfileSetupScreen() {
  const { form, save } = useProfileForm({ displayName: '', bio: '' });
  const { displayName, bio } = useWatch({ control: form.control });
  return (
    <FormPage
      title={<BrandMark />}
      aside={<Button label="Sign out" variant="text" size="pill" onPress={signOut} />}
      footer={
        <>
          <FormError message={form.formState.errors.root?.message} />
          <Button label="Continue" onPress={() => save(leadToAddApp)} />
          <TermsNotice by="continuing" />
        </>
      }
    >
      <StepIntro title="Set up your profile">
        Developers see this when they choose a partner. You can change it later.
      </StepIntro>
      <ProfileFields form={form} />
      <ProfilePreview displayName={displayName ?? ''} bio={bio ?? ''} />
    </FormPage>
  );
}
