import { toMetres } from '../../core/src/court/dimensions.ts';
import { BOARD_VIEWS } from '../../core/src/board/picture.ts';
import { SPOTS, type Place } from '../../core/src/court/spots.ts';
import type { Page } from '@playwright/test';
import { centreOf, touchDrag } from './touch.ts';

/** A court spot, a point in metres, or a marker's id. A player who moves in the open frame is found where they arrive. */
type Target = Place | `${'O' | 'X'}${number}` | 'ball';

export async function pointOnBoard(page: Page, target: Target) {
  if (typeof target === 'string' && !(target in SPOTS)) {
    const arrival = page.getByTestId(`arrival-${target}`);
    return centreOf((await arrival.count()) > 0 ? arrival : page.getByTestId(`board-${target}`));
  }
  const { x, y } = typeof target === 'string' ? SPOTS[target] : target;
  const box = (await page.getByTestId('board').boundingBox())!;
  const view = BOARD_VIEWS.full;
  return { x: box.x + ((x - view.x) * box.width) / view.width, y: box.y + ((y - view.y) * box.width) / view.width };
}

const markersAtRest = (page: Page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      document
        .getAnimations()
        .filter((motion) => motion instanceof CSSTransition)
        .map(({ finished }) => finished),
    );
  });

/** One touch stroke through the targets, on a court that is not zoomed. */
export async function stroke(page: Page, ...targets: Target[]) {
  // A trial waits until nothing covers the board, such as the shield against a double tap.
  await page.getByTestId('board').tap({ trial: true });
  await markersAtRest(page);
  await touchDrag(page, await Promise.all(targets.map((target) => pointOnBoard(page, target))));
  await markersAtRest(page);
}

export const pickTool = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).tap();

/** A stored play in words, one list a frame. */
export const actionsOf = (frames) =>
  frames
    .slice(0, -1)
    .map(({ lines }) => lines.map(({ from, kind, to }) => `${from} ${kind}${typeof to === 'string' ? ` ${to}` : ''}`));

export const placeOf = (frame, id: string) => toMetres(frame.markers.find((marker) => marker.id === id));

export async function saveAs(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  const field = page.getByRole('textbox', { name: 'Name of the play' });
  await field.fill(name);
  await field.press('Enter');
}
