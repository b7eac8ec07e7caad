import type { MessageTag } from '@turnabout/shared';
import { icons, type Glyph, type Tone } from '@/theme';

export const TAG_LOOKS: Record<MessageTag, { label: string; tone: Tone; icon: Glyph }> = {
  bug: { label: 'Bug', tone: 'danger', icon: icons.bug },
  idea: { label: 'Idea', tone: 'warning', icon: icons.lightbulb },
  praise: { label: 'Praise', tone: 'good', icon: icons.heart },
};
