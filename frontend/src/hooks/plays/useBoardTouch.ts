import { pageOf, type Board } from '@hoops/core/board/board.ts';
import { applyTouch, draggedTo, isTap, trailOf, type Touch } from '@hoops/core/board/gesture.ts';
import { gripAt, type Grip } from '@hoops/core/board/grip.ts';
import { pictureOf, pinchedView } from '@hoops/core/board/picture.ts';
import type { Point } from '@hoops/core/court/diagram.ts';
import { distance, mixPoints } from '@hoops/core/court/geometry.ts';
import { polyline } from '@hoops/core/court/shapes.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import { useEffect, useState } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { observable, type Observable } from '@/observable';
import { haptic } from '@/platform/haptics';
import { lockScrollingWhile } from '@/platform/scrollLock';
import type { ChangeBoard } from './useBoard';

/** In pixels, so a marker is a target of 52 however far the court is zoomed. */
const REACH = 26;

/** What follows the fingers without a render. In metres. */
export interface LiveTouch {
  grip: Observable<Grip | undefined>;
  dragged: SharedValue<Point>;
  trail: SharedValue<string>;
  /** The view that a pinch has reached, until it ends and the court is drawn for it. */
  camera: SharedValue<CourtView>;
}

interface Surface {
  store: Observable<Board>;
  whole: CourtView;
  view: CourtView;
  width: number;
  change: ChangeBoard;
  onView: (view: CourtView) => void;
}

interface Fingers {
  down: boolean;
  touch?: Touch;
  /** Where a pinch or a pan began, as shares of the view, how far apart the fingers were, and the view by now. */
  origin?: Point;
  apart?: number;
  reached?: CourtView;
}

/** The handlers run in JavaScript, where the play's rules are, and only write shared values while a finger is down. */
function gestureOn(surface: Surface, live: LiveTouch, fingers: Fingers): PanGesture {
  const { store, whole, view, width } = surface;
  const metresPerPixel = view.width / width;
  const inMetres = ({ x, y }: Point): Point => ({ x: view.x + x * metresPerPixel, y: view.y + y * metresPerPixel });
  const asShare = ({ x, y }: Point): Point => ({ x: x / width, y: (y * metresPerPixel) / view.height });

  function moveCamera(scale: number, to: Point): void {
    fingers.origin ??= asShare(to);
    fingers.reached = pinchedView(whole, view, scale, fingers.origin, asShare(to));
    live.camera.set(fingers.reached);
  }

  /** Drops a stroke that is under way, and keeps the view that a pinch or pan has reached. */
  function startOver(): void {
    if (fingers.reached) surface.onView(fingers.reached);
    fingers.touch = fingers.origin = fingers.apart = fingers.reached = undefined;
    live.grip.set(undefined);
    live.trail.set('');
  }

  function press(at: Point): void {
    fingers.down = true;
    const { frames, at: frame } = pageOf(store.get());
    const [point, reach] = [inMetres(at), REACH * metresPerPixel];
    const grip = gripAt(store.get(), pictureOf(frames, frame, view), point, reach);
    fingers.touch = { grip, points: [point], reach };
    if (!grip) return;
    live.dragged.set(draggedTo(fingers.touch));
    live.grip.set(grip);
    haptic('lift');
  }

  function slide(at: Point): void {
    const { touch } = fingers;
    if (!touch) return;
    const board = store.get();
    touch.points.push(inMetres(at));
    const pans = !touch.grip && board.tool !== 'erase' && view.width < whole.width;
    if (pans) return void (isTap(touch) || moveCamera(1, at));
    live.dragged.set(draggedTo(touch));
    live.trail.set(polyline(trailOf(board, touch)));
  }

  function lift(_event: unknown, completed: boolean): void {
    const { touch, reached } = fingers;
    fingers.down = false;
    startOver();
    // A tap never becomes a pan, so it does not complete. A stroke that does not was cut off by the system.
    if (touch && !reached && (completed || isTap(touch))) surface.change((now) => applyTouch(now, view, touch));
  }

  function addFinger({ numberOfTouches }: GestureTouchEvent): void {
    if (numberOfTouches > 1) startOver();
  }

  // Measured from the touches: the library's own pinch ignores the first centimetre.
  function pinch({ allTouches: [first, second] }: GestureTouchEvent): void {
    if (!first || !second) return;
    const apart = Math.max(1, distance(first, second));
    fingers.apart ??= apart;
    moveCamera(apart / fingers.apart, mixPoints(first, second, 0.5));
  }

  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('board')
    .minDistance(0)
    .onBegin(press)
    .onTouchesDown(addFinger)
    .onTouchesMove(pinch)
    .onUpdate(slide)
    .onFinalize(lift);
}

export function useBoardTouch(surface: Surface): { gesture: PanGesture; live: LiveTouch } {
  const dragged = useSharedValue<Point>({ x: 0, y: 0 });
  const trail = useSharedValue('');
  const camera = useSharedValue(surface.view);
  const [live] = useState((): LiveTouch => ({ grip: observable<Grip | undefined>(undefined), dragged, trail, camera }));
  const [fingers] = useState<Fingers>({ down: false });
  // Left to itself, a browser takes a quick stroke for a fling, and spends the next tap on stopping it.
  useEffect(() => lockScrollingWhile(() => fingers.down), [fingers]);
  return { gesture: gestureOn(surface, live, fingers), live };
}
