import type { Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { TodayCard } from '@/components/organisms/partnerships';
import { AddTestersSheet } from '@/getting-in/AddTestersSheet';
import { DayTurnNotice } from './DayTurnNotice';
import { openSubmit } from './routes';
import { useToday } from './useToday';

type Props = { swaps: Partnership[] };

export const Today = ({ swaps }: Props) => {
  const { counts, dueIds } = useToday();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <TodayCard
        counts={counts}
        onTest={() => openSubmit(dueIds)}
        onReview={() => router.navigate('/review')}
        onAddTesters={() => setAdding(true)}
      />
      <DayTurnNotice />
      {isAdding ? <AddTestersSheet swaps={swaps} onClose={() => setAdding(false)} /> : null}
    </>
  );
};
