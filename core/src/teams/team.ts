import type { Lineup } from '../lineup/lineup.ts';
import type { Level, Position, Ratings } from '../player/terms.ts';

export const STAFF_ROLES = ['head', 'assistant'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const TEAM_ROLES = [...STAFF_ROLES, 'player'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export const MAX_ROSTER = 100;
export const MAX_STAFF = 20;
/** The teams that one account is on, in any role. */
export const MAX_MEMBERSHIPS = 50;
export const STAFF_INVITE_DAYS = 7;

export type TeamErrorCode =
  | 'teamLimit'
  | 'tooManyTeams'
  | 'rosterFull'
  | 'staffFull'
  | 'unknownInvite'
  | 'lastHeadCoach'
  | 'alreadyLinked'
  | 'startsTwice'
  | 'notOnRoster';

/** 0-99. Basketball also has 00, which is another shirt than 0. */
export type ShirtNumber = number | '00';

/** What everyone on a team sees of a roster entry. */
export interface Teammate {
  id: string;
  name: string;
  number: ShirtNumber | null;
  position: Position;
  avatarUrl: string | null;
}

/** What a coach types in for a player. */
export interface EntryDetails extends Pick<Teammate, 'name' | 'number' | 'position'> {
  level: Level;
  available: boolean;
}

/** What coaches see of a roster entry. */
export interface RosterEntry extends Teammate, EntryDetails {
  /** Null for a player without an account. */
  userId: string | null;
  handle: string | null;
  /** Scored at the team's level, so that the entries can be compared. */
  ratings: Ratings;
  overall: number | null;
}

export interface StaffMember {
  userId: string;
  name: string;
  role: StaffRole;
  joinedAt: string;
}

export interface StaffInvite {
  code: string;
  expiresAt: string;
}

interface TeamBase {
  id: string;
  name: string;
  /** Whose team limit and personal Pro the team falls under. Always a head coach. */
  ownerId: string;
  /** Whether Pro limits apply, by the team's own subscription or its owner's. */
  isPro: boolean;
  lineup: Lineup;
  lineupUpdatedAt: string;
  staff: StaffMember[];
  /** The reader's own roster entry. A coach may have one too. */
  myEntryId: string | null;
}

export interface CoachedTeam extends TeamBase {
  role: StaffRole;
  /** The level that a coach chose, or else the roster's median. */
  level: Level;
  chosenLevel: Level | null;
  inviteCode: string;
  staffInvites: StaffInvite[];
  roster: RosterEntry[];
}

export interface JoinedTeam extends TeamBase {
  role: 'player';
  roster: Teammate[];
}

/** A team as one member sees it. `role` is that member's. */
export type Team = CoachedTeam | JoinedTeam;

export interface TeamSettings {
  name: string;
  chosenLevel: Level | null;
}

/** What a code leads to, shown before joining. */
export interface InvitePreview {
  teamId: string;
  teamName: string;
  headCoaches: string[];
  role: Exclude<TeamRole, 'head'>;
  /** Whether the reader has this role, or a higher one, already. */
  joined: boolean;
}

export function isCoached(team: Team): team is CoachedTeam {
  return team.role !== 'player';
}
