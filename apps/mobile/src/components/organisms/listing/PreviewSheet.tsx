import { Note, Sheet } from '../../molecules';
import { CardPreview, type PreviewedListing } from './CardPreview';

type Props = { visible: boolean; listing: PreviewedListing; onClose: () => void };

export const PreviewSheet = ({ listing, ...sheet }: Props) => (
  <Sheet title="Preview" {...sheet}>
    <CardPreview listing={listing} />
    <Note>A tap on the card shows your description, what testers need, and your record.</Note>
  </Sheet>
);
