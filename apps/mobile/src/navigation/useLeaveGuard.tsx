import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { ConfirmSheet } from '@/components/molecules';
import { askBeforeTabCloses } from '@/platform/browserTabs';

/**
 * Asks before a half-filled form is left. Render `sheet`, and call `allowLeaving` once the form
 * is saved. `onDiscard` runs when the user leaves all the same, say to clear a draft.
 */
export const useLeaveGuard = (hasChanges: boolean, onDiscard?: () => unknown) => {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  // Leaving follows a save before any render could pass on that nothing is unsaved.
  const isAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isAllowed.current) navigation.dispatch(action);
    else setHeldBack(action);
  });
  useEffect(() => (hasChanges ? askBeforeTabCloses() : undefined), [hasChanges]);

  const discard = () => {
    setHeldBack(undefined);
    onDiscard?.();
    if (heldBack) navigation.dispatch(heldBack);
  };

  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
    sheet: (
      <ConfirmSheet
        visible={heldBack !== undefined}
        title="Leave without finishing?"
        message="What you entered here will be lost."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        danger
        onConfirm={discard}
        onClose={() => setHeldBack(undefined)}
      />
    ),
  };
};
