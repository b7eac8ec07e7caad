import { Note } from './Note';

export const PlayNotice = () => (
  <Note>
    {
      "Evidence and progress here do not guarantee production access or replace Google Play's requirements or review."
    }
  </Note>
);
