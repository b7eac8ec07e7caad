import type { Glyph } from '@/theme';

/** A button that a part draws in its own style. */
export type Action = { label: string; onPress: () => unknown; icon?: Glyph };
