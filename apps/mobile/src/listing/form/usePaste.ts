import { type ListingText, type ListingTextProblem, readListingText } from '@turnabout/shared';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { type Offer, type PastedField, planPaste, readFieldChange } from './pasting';
import { fillField, type ListingForm } from './values';

export type PasteProblem = ListingTextProblem | 'empty' | 'unreadable';

export type PasteReport = { filled: Offer[]; questions: Offer[]; problem?: PasteProblem };

export const usePaste = (form: ListingForm) => {
  const [report, setReport] = useState<PasteReport>();

  const fill = (offers: Offer[]) => {
    for (const { field, pasted } of offers) fillField(form, field, pasted);
  };

  const take = (found: ListingText, pastedInto?: PastedField) => {
    const values = form.getValues();
    const { fills, questions } = planPaste(values, found, pastedInto);
    if (found.groupLink === values.groupLink) form.setValue('admission', 'google_group');
    fill(fills);
    setReport({ filled: fills, questions, problem: found.problem });
  };

  return {
    report,

    fromClipboard: async () => {
      const text = await getStringAsync().catch(() => null);
      if (text) take(readListingText(text));
      else setReport({ filled: [], questions: [], problem: text === '' ? 'empty' : 'unreadable' });
    },

    /** Takes the place of a field's own change handler. */
    changeField: (field: PastedField, text: string) => {
      const pasted = readFieldChange(field, form.getValues(field), text);
      form.setValue(field, pasted?.remaining ?? text);
      if (pasted) take(pasted.found, field);
      else if (report?.problem) setReport(undefined);
      void form.trigger(field);
    },

    answer: (replace: boolean) => {
      if (!report) return;
      const agreed = replace ? report.questions : [];
      const filled = [...report.filled, ...agreed];
      fill(agreed);
      setReport(filled.length > 0 ? { ...report, filled, questions: [] } : undefined);
    },
  };
};

export type Paste = ReturnType<typeof usePaste>;
