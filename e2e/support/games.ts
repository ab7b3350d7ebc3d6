import type { Game, Season } from '@hoops/core/games/game.ts';
import type { Page } from '@playwright/test';
import { sampleGame, sampleSeason } from '../../core/tests/games/samples.ts';
import type { Person } from './people.ts';

const now = () => new Date().toISOString();

export function addSeason(person: Person, fields?: Partial<Season>): Promise<Season> {
  const season = sampleSeason({ updatedAt: now(), ...fields });
  return person.call('PUT', `/seasons/${season.id}`, season);
}

export function addGame(person: Person, { id: seasonId }: Season, fields?: Partial<Game>): Promise<Game> {
  const game = sampleGame({ updatedAt: now(), seasonId, ...fields });
  return person.call('PUT', `/games/${game.id}`, game);
}

/** Types into the fields with these labels. */
export async function fillFields(page: Page, fields: Record<string, string | number>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(String(text));
  }
}
