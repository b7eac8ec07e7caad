import { useEffect } from 'react';
import { create } from 'zustand';
import { Sheet } from '@/components/molecules';
import {
  RecordExplanation,
  type KnownRecord,
} from '@/components/organisms/record/RecordExplanation';
import { useMe } from '@/profile';

const useShown = create<{ record?: KnownRecord }>(() => ({}));

/** Opens the sheet that explains someone's reliability, from any screen. */
export const explainRecord = (record: KnownRecord): void => useShown.setState({ record });

const close = () => useShown.setState({ record: undefined });

export const RecordSheet = () => {
  const { record } = useShown();
  const me = useMe();
  useEffect(() => close, []);
  if (!record) return null;
  return (
    <Sheet visible title={record.id === me.id ? 'Your record' : record.displayName} onClose={close}>
      <RecordExplanation record={record} />
    </Sheet>
  );
};
