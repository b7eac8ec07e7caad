import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LENGTH, newOutsideTesterSchema, type OwnApp } from '@turnabout/shared';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '@/api';
import { ConfirmSheet, ControlledField, MomentField } from '@/components/molecules';
import { serverNow, useNow } from '@/time';
import { showReadiness } from './queries';

const labelSchema = newOutsideTesterSchema.pick({ label: true });

type Props = { app: Pick<OwnApp, 'id'>; onClose: () => void };

/** The hour is unknown, and the latest that it could be keeps the estimate from running early. */
const latestMomentOf = (day: Date) =>
  new Date(Math.min(dayjs(day).endOf('day').valueOf(), serverNow()));

export const OutsideTesterSheet = ({ app: { id }, onClose }: Props) => {
  const now = useNow();
  const [day, setDay] = useState(now);
  const isInFuture = dayjs(day).isAfter(now, 'day');
  const form = useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: { label: '' },
    mode: 'onChange',
  });

  const add = form.handleSubmit(async ({ label }) => {
    const body = { label, optedInAt: latestMomentOf(day).toISOString() };
    showReadiness(id, await api.addOutsideTester({ params: { id }, body }));
    onClose();
  });

  return (
    <ConfirmSheet
      visible
      title="Add an outside tester"
      message="Count someone who opted in without a swap, such as a friend. Only you see them."
      confirmLabel="Add tester"
      confirmDisabled={isInFuture}
      onConfirm={add}
      onClose={onClose}
    >
      <ControlledField
        control={form.control}
        name="label"
        label="Name or label"
        limit={MAX_LENGTH.testerLabel}
      />
      <MomentField
        mode="date"
        label="Opted in on"
        value={day}
        latest={now}
        error={isInFuture ? 'That day has not come yet.' : undefined}
        onChange={setDay}
      />
    </ConfirmSheet>
  );
};
