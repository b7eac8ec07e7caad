import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ApiError, messageOf } from './ApiError';

/**
 * Puts a failed save on its form: each message beside its field. Whatever has no field there
 * goes to `errors.root`, for the form to show by its button.
 */
export const showErrorOnForm = <Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void => {
  const isField = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;

  const problems = Object.entries(error instanceof ApiError ? error.fields : {});
  if (problems.length === 0) form.setError('root', { message: messageOf(error) });
  problems.forEach(([name, message], index) => {
    if (isField(name)) form.setError(name, { message }, { shouldFocus: index === 0 });
    else form.setError('root', { message });
  });
};
