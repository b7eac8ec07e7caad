import type { Upload } from './useUpload';
import { Button, Text } from '@/components/atoms';
import { ButtonRow, Note } from '@/components/molecules';
import { UploadProgress } from '@/components/organisms/evidence';
import { icons, useLargeText } from '@/theme';

type Props = {
  upload: Upload;
  shotCount: number;
  isLast: boolean;
  onSend: () => unknown;
  onSkip?: () => void;
};

export const SendBar = ({
  upload: { state, cancel },
  shotCount,
  isLast,
  onSend,
  onSkip,
}: Props) => {
  const isTextLarge = useLargeText();
  if (state.step === 'sending') {
    return <UploadProgress count={shotCount} fraction={state.fraction} onCancel={cancel} />;
  }
  const failure = state.step === 'failed' && shotCount > 0 ? state : undefined;
  const sendLabel = isLast ? 'Send evidence' : 'Send and next';
  const label = failure?.canRetry ? 'Retry' : sendLabel;
  return (
    <>
      {failure ? (
        <Note role="alert" icon={icons.circleAlert} tone="danger">
          {failure.message}
        </Note>
      ) : null}
      {shotCount === 0 ? (
        <Text variant="caption" tone="tertiary" align="center">
          Add a screenshot first.
        </Text>
      ) : null}
      <ButtonRow favourLast>
        {onSkip ? <Button label="Skip" variant="outline" onPress={onSkip} /> : null}
        <Button
          label={isTextLarge && onSkip ? 'Send' : label}
          aria-label={label}
          icon={failure?.canRetry ? icons.refreshCw : icons.send}
          disabled={shotCount === 0}
          onPress={onSend}
        />
      </ButtonRow>
    </>
  );
};
