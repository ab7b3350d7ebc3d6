/** What `/ws` sends. An event only names what changed: the app fetches it with its own rights. */
export type LiveEvent =
  | { type: 'challenge.updated'; challengeId: string }
  | { type: 'play.shared'; teamId: string; playId: string }
  | { type: 'endorsement.created'; teamId: string; drillId: string };

/** The client's first message. A browser cannot set headers on a socket, and a URL ends up in logs. */
export interface SocketHello {
  accessToken: string;
}

export type SocketMessage = { type: 'ready' } | LiveEvent;

/** The close code for a missing, wrong or expired token. */
export const SOCKET_UNAUTHORIZED = 4401;
