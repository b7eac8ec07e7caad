import { router, useLocalSearchParams } from 'expo-router';
import { SegmentedControl } from '@/components/molecules';
import { Article } from '@/components/organisms/legal';
import { StackPage } from '@/components/templates';
import { OperatorContact, PRIVACY_NOTICE, TERMS } from '@/legal';
import { goBack } from '@/navigation';

const DOCUMENTS = [
  { value: 'terms', label: 'Terms', text: TERMS },
  { value: 'privacy', label: 'Privacy notice', text: PRIVACY_NOTICE },
] as const;

export default function LegalScreen() {
  const { document } = useLocalSearchParams();
  const { value, text } = DOCUMENTS.find((known) => known.value === document) ?? DOCUMENTS[0];
  return (
    <StackPage title="Terms and privacy" onBack={goBack}>
      <SegmentedControl
        label="Document"
        options={DOCUMENTS}
        value={value}
        onChange={(chosen) => router.setParams({ document: chosen })}
      />
      <Article text={text} />
      <OperatorContact />
    </StackPage>
  );
}
