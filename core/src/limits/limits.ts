export interface Limits {
  plansPerWeek: number;
  practicesPerWeek: number;
  cooldownHours: number;
  playsPerTeam: number;
  teams: number;
}

export const LIMITS: Record<'free' | 'pro', Limits> = {
  free: { plansPerWeek: 2, practicesPerWeek: 2, cooldownHours: 24, playsPerTeam: 5, teams: 1 },
  pro: { plansPerWeek: 10, practicesPerWeek: 10, cooldownHours: 1, playsPerTeam: 100, teams: 5 },
};

export function limitsFor(isPro: boolean): Limits {
  return LIMITS[isPro ? 'pro' : 'free'];
}

/** What is left of a week's plan or practice generations. */
export interface Allowance {
  limit: number;
  remaining: number;
  /** Next Monday 00:00 in the account's time zone. */
  resetsAt: string;
  /** The next moment that generating is possible, or null if it is possible now. */
  blockedUntil: string | null;
}
