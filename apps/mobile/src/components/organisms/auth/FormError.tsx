import { icons } from '@/theme';
import { Note } from '../../molecules';

type Props = { message: string | undefined };

/** Why a form was not sent, when no one field is to blame. It goes above the form's button. */
export const FormError = ({ message }: Props) =>
  message ? (
    <Note role="alert" icon={icons.circleAlert} tone="danger">
      {message}
    </Note>
  ) : null;
