/** The tabs that show open tasks. */
export const TAB_IDS = ['tasks', 'today', 'upcoming'] as const;

export type TabId = (typeof TAB_IDS)[number];
