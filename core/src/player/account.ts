import type { Gear, Language, LengthUnit, Level, Position, Skill } from './terms.ts';

export const MAX_FOCUS_SKILLS = 3;
export const MIN_TRAINING_DAYS = 4;

/** What `PATCH /me` changes. The last edit of each field wins on its own. */
export interface AccountSettings {
  displayName: string;
  /** Null until onboarding. */
  position: Position | null;
  level: Level | null;
  focusSkills: Skill[];
  coachModeOn: boolean;
  locale: Language;
  units: LengthUnit;
  /** An IANA name, such as Europe/Berlin. */
  timeZone: string;
  gear: Gear[];
  /** 1 is Monday, 7 is Sunday. */
  trainingDays: number[];
  arenaVisible: boolean;
  /** A path that `POST /media` returned. */
  avatarUrl: string | null;
}

export interface Account extends AccountSettings {
  id: string;
  email: string;
  handle: string;
  under16: boolean;
  isPro: boolean;
  createdAt: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignedIn extends Tokens {
  user: Account;
}

export interface SignUpRequest {
  email: string;
  password: string;
  displayName: string;
  handle: string;
  under16: boolean;
  locale?: Language;
  timeZone?: string;
}
