export const SPACE_TABS = {
  player: ['Train', 'Combine', 'Games', 'Arena', 'Profile'],
  coach: ['Team', 'Practice', 'Plays', 'CoachProfile'],
} as const;

export type Space = keyof typeof SPACE_TABS;
export type TabName = (typeof SPACE_TABS)[Space][number];

/** Device values: the space that the app reopens in, and the tab that the switch returns to. */
export const LAST_SPACE = 'shell.space';
export const lastTabKey = (space: Space): string => `shell.tab.${space}`;

export function spaceOf(tab: string): Space {
  return SPACE_TABS.coach.some((name) => name === tab) ? 'coach' : 'player';
}
