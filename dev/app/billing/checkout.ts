import { create } from 'zustand';

export const TEST_PRICE = '$2.99';

type Choice = 'paid' | 'declined' | 'cancelled';

/** Holds the way to answer, for as long as the sheet is open. */
export const useCheckout = create<{ answer?: (choice: Choice) => void }>(() => ({}));

export const askBuyer = () =>
  new Promise<Choice>((answer) => useCheckout.setState({ answer })).finally(() =>
    useCheckout.setState({ answer: undefined }),
  );

export const cancelCheckout = () => useCheckout.getState().answer?.('cancelled');
