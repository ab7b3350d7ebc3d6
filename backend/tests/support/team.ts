import type { Player, signUpAt } from './client.ts';

type SignUp = (fields?: Parameters<typeof signUpAt>[1]) => Promise<Player>;

export const TEAM_CAST = ['head', 'assistant', 'player', 'former', 'outsider'] as const;

async function succeeded(call: ReturnType<Player['get']>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Setting up the team failed: ${JSON.stringify(body)}`);
  return body;
}

/** A team with its head coach, an assistant and a player, and two accounts without access: one left, one never joined. */
export async function setUpTeam({ signUp }: { signUp: SignUp }) {
  const person = (displayName: string) => signUp({ displayName, position: 'PG', level: 'intermediate' });
  const [head, assistant, player, former, outsider] = await Promise.all(
    ['Sample Head', 'Sample Assistant', 'Sample Player', 'Sample Former', 'Sample Outsider'].map(person),
  );
  const { id: teamId, inviteCode } = await succeeded(head.post('/teams', { name: 'Sample Hawks' }));
  const path = `/teams/${teamId}`;
  await succeeded(assistant.post('/teams/join', await succeeded(head.post(`${path}/staff-invites`))));
  const { myEntryId: playerEntryId } = await succeeded(player.post('/teams/join', { code: inviteCode }));
  await succeeded(former.post('/teams/join', { code: inviteCode }));
  await succeeded(former.delete(`${path}/members/${former.id}`));

  /** Adds a roster entry without an account. */
  const addPlayer = (fields = {}) =>
    succeeded(
      head.post(`${path}/players`, { name: 'Sample Walk-on', position: 'SF', level: 'intermediate', ...fields }),
    );

  return { teamId, path, inviteCode, playerEntryId, addPlayer, head, assistant, player, former, outsider };
}

export type TestTeam = Awaited<ReturnType<typeof setUpTeam>>;
