import { Button } from '@/components/atoms';
import { ControlledField, FactRow, RowGroup } from '@/components/molecules';
import { FormError } from '@/components/organisms/auth';
import { FormPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner } from '@/offline';
import { ProfileFields, useMe } from '@/profile';
import { useEditProfile } from '@/settings';

export default function EditProfileScreen() {
  const me = useMe();
  const { form, save, leaveSheet } = useEditProfile(me);
  return (
    <FormPage
      title="Edit profile"
      onClose={goBack}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FormError message={form.formState.errors.root?.message} />
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <ProfileFields form={form} />
      <ControlledField
        control={form.control}
        name="playEmail"
        label="Play email (optional)"
        hint="The Google account you use in the Play Store. A partner sees it only when you share it with them, to be added to their test."
        placeholder="name@gmail.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <FactRow label="You sign in with" value={me.authSubject} />
      </RowGroup>
      {leaveSheet}
    </FormPage>
  );
}
