import type { Direction } from './direction.ts';

/** `::icon[coins]` picks the next section's icon. For a name that the app lacks, it shows the block type's own. */
export const icon: Direction = {
  follow(name, _, layout) {
    if (/^[a-z\d-]{1,30}$/.test(name)) layout.setNextIcon(name);
  },
};
