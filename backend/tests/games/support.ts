import type { Game, Season } from '@hoops/core/games/game.ts';
import { sampleGame, sampleSeason } from '../../../core/tests/games/samples.ts';
import type { Player } from '../support/client.ts';

export async function addSeason(player: Player, fields?: Partial<Season>): Promise<Season> {
  const season = sampleSeason(fields);
  return (await player.put(`/seasons/${season.id}`, season)).body;
}

export function putGame(player: Player, fields: Partial<Game>) {
  const game = sampleGame(fields);
  return player.put(`/games/${game.id}`, game);
}

export async function badgesOf(player: Player): Promise<string[]> {
  return (await player.get('/badges')).body.items.map(({ badgeId }: { badgeId: string }) => badgeId);
}
