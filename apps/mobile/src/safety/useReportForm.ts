import { zodResolver } from '@hookform/resolvers/zod';
import { plainText } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api, showErrorOnForm } from '@/api';
import { OTHER_GROUND } from './grounds';
import type { Subject } from './target';

/** Leaves room in the report's reason for the ground that heads it. */
export const MAX_DETAILS = 900;

const formSchema = z
  .object({
    ground: z.string().min(1, 'Choose what is wrong.'),
    details: plainText({ max: MAX_DETAILS, multiline: true }),
  })
  .refine(({ ground, details }) => ground !== OTHER_GROUND || details !== '', {
    path: ['details'],
    error: 'Say what happened.',
  });

export const useReportForm = (about: Subject, onSent: () => void) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ground: '', details: '' },
  });
  const send = form.handleSubmit(async ({ ground, details }) => {
    try {
      await api.sendReport({ body: { ...about, reason: `${ground}\n${details}` } });
    } catch (error) {
      showErrorOnForm(form, error);
      return;
    }
    onSent();
  });
  return { form, send };
};
