import { countOf, hearsAnnouncements, type OwnApp, type Readiness } from '@turnabout/shared';
import { ConfirmSheet, ControlledField, showToast } from '@/components/molecules';
import { useAnnouncement } from './useAnnouncement';

type Props = { app: OwnApp; readiness: Readiness; onClose: () => void };

export const TellAllSheet = ({ app, readiness, onClose }: Props) => {
  const { field, send } = useAnnouncement(app.id, 'news');
  const count = readiness.partners.filter(hearsAnnouncements).length;
  const finish = (sentCount: number) => {
    onClose();
    showToast({ message: `Sent to ${countOf(sentCount, 'tester')}.`, tone: 'good' });
  };

  return (
    <ConfirmSheet
      visible
      title="Tell all testers"
      message={
        count > 0
          ? 'Each partner who is testing this app gets it in their own chat.'
          : 'No partner is testing this app just now, so there is nobody to tell.'
      }
      confirmLabel={count > 0 ? `Send to ${count}` : 'Send'}
      confirmDisabled={count === 0}
      onConfirm={() => send(finish)}
      onClose={onClose}
    >
      {count > 0 ? (
        <ControlledField
          {...field}
          label="Message"
          placeholder="Build 14 is out. Please try the widget."
        />
      ) : null}
    </ConfirmSheet>
  );
};
