import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_DIGITS, signInCodeField, type SignInAddress } from '@turnabout/shared';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { hasStatus, isOffline, messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { codeAfterEdit, findCode } from './codeText';
import { sendCode, signInWithCode } from './pendingCode';

const CODE_CONSUMED_MESSAGE =
  'That code may have been used up when the connection dropped. Ask for a new one.';

export const useCodeForm = (address: SignInAddress) => {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  // A code works once, and the server consumes it even if its response is lost.
  const [unansweredCode, setUnansweredCode] = useState<string>();
  const showFailure = (failure: unknown) => setError(messageOf(failure));
  const signIn = useMutation({
    mutationFn: (digits: string) => signInWithCode(address, digits),
    onError: (failure, digits) => {
      if (isOffline(failure)) setUnansweredCode(digits);
      if (digits === unansweredCode && hasStatus(failure, 401)) setError(CODE_CONSUMED_MESSAGE);
      else showFailure(failure);
    },
  });
  const isChecking = signIn.isPending || signIn.isSuccess;

  const submit = (typed: string) => {
    const checked = signInCodeField.safeParse(typed);
    setError(checked.error?.issues[0]?.message);
    if (checked.success && !isChecking) signIn.mutate(checked.data);
  };

  const enter = (next: string) => {
    // Each wrong try counts against the code, so the same digits are never sent again unasked.
    if (next === code) return;
    setCode(next);
    setError(undefined);
    if (next.length === SIGN_IN_CODE_DIGITS) submit(next);
  };

  const paste = async () => {
    const found = findCode(await getStringAsync().catch(() => ''));
    if (found) enter(found);
    else setError('No code was found on the clipboard. Copy it first, or type it.');
  };

  const resend = () =>
    sendCode(address).then(() => {
      setCode('');
      setError(undefined);
      showToast({ message: 'A new code is on its way.', tone: 'good' });
    }, showFailure);

  return {
    code,
    error,
    isChecking,
    edit: (text: string) => enter(codeAfterEdit(code, text)),
    submit: () => submit(code),
    paste,
    resend,
  };
};
