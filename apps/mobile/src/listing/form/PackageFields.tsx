import {
  doubtTestLink,
  optInLinkFor,
  type OwnApp,
  packageNameField,
  type TestLinkDoubt,
} from '@turnabout/shared';
import { useWatch } from 'react-hook-form';
import { AddressField } from './AddressField';
import type { Paste } from './usePaste';
import { fillField, type ListingForm } from './values';

type Props = { form: ListingForm; paste: Paste; app: OwnApp | undefined };

const DOUBTS: Record<TestLinkDoubt, string> = {
  console_link: 'This is a Play Console page, which only you can open.',
  internal_test_link: 'This is an internal test. Google counts only a closed test.',
  other_package: 'This link is for another package.',
  store_link: 'This store page opens only after a tester has opted in.',
  group_link: 'This is a Google Group. Its link goes under “How testers get in”.',
};

export const PackageFields = ({ form, paste, app }: Props) => {
  const [typedPackage, testLink] = useWatch({
    control: form.control,
    name: ['packageName', 'testLink'],
  });
  const packageName = packageNameField.safeParse(typedPackage).data;
  const optInLink = packageName && optInLinkFor(packageName);
  const doubt = doubtTestLink(testLink, packageName);
  const isNewTest = app && packageName && packageName !== app.packageName;
  const tellsPartners = app && app.activeCount > 0 && testLink !== app.testLink;

  return (
    <>
      <AddressField
        form={form}
        paste={paste}
        name="packageName"
        label="Package name"
        placeholder="com.example.myapp"
        warning={
          isNewTest
            ? {
                message: 'A new package name starts the test again.',
                fix: {
                  label: 'Undo',
                  onPress: () => fillField(form, 'packageName', app.packageName),
                },
              }
            : undefined
        }
      />
      <AddressField
        form={form}
        paste={paste}
        name="testLink"
        label="Opt-in test link"
        placeholder="https://play.google.com/apps/testing/…"
        hint={tellsPartners ? 'Your active partners will be told of the new link.' : undefined}
        offer={
          optInLink && testLink.trim() === ''
            ? { label: 'Use this package’s opt-in link', value: optInLink }
            : undefined
        }
        warning={
          doubt && {
            message: DOUBTS[doubt],
            fix: optInLink
              ? { label: 'Use opt-in link', onPress: () => fillField(form, 'testLink', optInLink) }
              : { label: 'Enter package', onPress: () => form.setFocus('packageName') },
          }
        }
      />
    </>
  );
};
