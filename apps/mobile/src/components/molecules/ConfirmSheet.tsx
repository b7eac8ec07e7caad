import { useState, type ReactNode } from 'react';
import { icons } from '@/theme';
import { Button, Text } from '../atoms';
import { ButtonRow } from './ButtonRow';
import { Note } from './Note';
import { Sheet } from './Sheet';

type Props = {
  visible: boolean;
  title: string;
  /** What will happen. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  confirmDisabled?: boolean;
  /** The caller closes the sheet once this has worked. If it throws, the sheet says why. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
};

type ChoicesProps = Omit<Props, 'visible' | 'title' | 'message' | 'children'>;

const Choices = ({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  confirmDisabled,
  onConfirm,
  onClose,
}: ChoicesProps) => {
  const [failure, setFailure] = useState<string>();
  const confirm = async () => {
    setFailure(undefined);
    try {
      await onConfirm();
    } catch (error) {
      setFailure(error instanceof Error ? error.message : 'That didn’t work. Try again.');
    }
  };
  return (
    <>
      {failure ? (
        <Note role="alert" icon={icons.circleAlert} tone="danger">
          {failure}
        </Note>
      ) : null}
      <ButtonRow>
        <Button label={cancelLabel} variant="outline" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          disabled={confirmDisabled}
          onPress={confirm}
        />
      </ButtonRow>
    </>
  );
};

export const ConfirmSheet = ({ visible, title, message, children, ...choices }: Props) => (
  <Sheet
    visible={visible}
    title={title}
    onClose={choices.onClose}
    footer={<Choices {...choices} />}
  >
    {message ? <Text tone="secondary">{message}</Text> : null}
    {children}
  </Sheet>
);
