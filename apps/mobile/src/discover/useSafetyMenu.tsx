import { useState } from 'react';
import { MenuSheet } from '@/components/molecules';
import { useSafety } from '@/safety';
import type { SafetyTarget } from '@/safety/target';

/** A menu of Report and Block for whoever `open` is given. The screen places `sheets` once. */
export const useSafetyMenu = () => {
  const [target, setTarget] = useState<SafetyTarget>();
  const safety = useSafety(target);
  return {
    open: (chosen: SafetyTarget) => setTarget(chosen),
    sheets: (
      <>
        {target ? (
          <MenuSheet
            visible
            title={target.person.displayName}
            items={safety.menuItems}
            onClose={() => setTarget(undefined)}
          />
        ) : null}
        {safety.sheets}
      </>
    ),
  };
};
