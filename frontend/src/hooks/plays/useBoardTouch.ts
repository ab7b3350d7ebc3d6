import type { Board } from '@hoops/core/board/board.ts';
import { applyTouch, draggedTo, isTap, trailOf, type Touch } from '@hoops/core/board/gesture.ts';
import { gripAt, type Grip } from '@hoops/core/board/grip.ts';
import { pinchedView, type Picture } from '@hoops/core/board/picture.ts';
import type { Point } from '@hoops/core/court/diagram.ts';
import { polyline } from '@hoops/core/court/shapes.ts';
import type { CourtView } from '@hoops/core/court/view.ts';
import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { observable, type Observable } from '@/observable';
import { haptic } from '@/platform/haptics';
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
  board: Board;
  picture: Picture;
  whole: CourtView;
  view: CourtView;
  width: number;
  change: ChangeBoard;
  onView: (view: CourtView) => void;
}

interface Fingers {
  touch?: Touch;
  /** Where a pinch or a pan began, as shares of the view, and the view that it has come to. */
  origin?: Point;
  reached?: CourtView;
}

/** The handlers run in JavaScript, where the play's rules are, and only write shared values while a finger is down. */
function gestureOn(surface: Surface, live: LiveTouch, fingers: Fingers): ComposedGesture {
  const { board, picture, whole, view, width } = surface;
  const metresPerPixel = view.width / width;
  const inMetres = ({ x, y }: Point): Point => ({ x: view.x + x * metresPerPixel, y: view.y + y * metresPerPixel });
  const asShare = ({ x, y }: Point): Point => ({ x: x / width, y: (y * metresPerPixel) / view.height });

  function moveCamera(scale: number, to: Point): void {
    fingers.origin ??= asShare(to);
    fingers.reached = pinchedView(whole, view, scale, fingers.origin, asShare(to));
    live.camera.set(fingers.reached);
  }

  function settleCamera(): void {
    if (fingers.reached) surface.onView(fingers.reached);
    fingers.origin = fingers.reached = undefined;
  }

  function letGo(): void {
    fingers.touch = undefined;
    live.grip.set(undefined);
    live.trail.set('');
  }

  function press(at: Point): void {
    const [point, reach] = [inMetres(at), REACH * metresPerPixel];
    const grip = gripAt(board, picture, point, reach);
    fingers.touch = { grip, points: [point], reach };
    if (!grip) return;
    live.dragged.set(draggedTo(fingers.touch));
    live.grip.set(grip);
    haptic('lift');
  }

  function slide(at: Point): void {
    const { touch } = fingers;
    if (!touch) return;
    touch.points.push(inMetres(at));
    const pans = !touch.grip && board.tool !== 'erase' && view.width < whole.width;
    if (pans) return void (isTap(touch) || moveCamera(1, at));
    live.dragged.set(draggedTo(touch));
    live.trail.set(polyline(trailOf(board, touch)));
  }

  function lift(_event: unknown, completed: boolean): void {
    const { touch, reached } = fingers;
    if (!touch) return;
    letGo();
    if (reached) return settleCamera();
    // A tap never becomes a pan, so it does not complete. A stroke that does not was cut off by the system.
    if (completed || isTap(touch)) surface.change((current) => applyTouch(current, view, touch));
  }

  function count({ numberOfTouches }: { numberOfTouches: number }): void {
    if (numberOfTouches < 2) return;
    letGo();
    settleCamera();
  }

  function pinch(event: { scale: number; focalX: number; focalY: number; numberOfPointers: number }): void {
    // When one finger lifts, the middle of the two jumps to the other.
    if (event.numberOfPointers > 1) moveCamera(event.scale, { x: event.focalX, y: event.focalY });
  }

  const endPinch = (): void => void (fingers.touch ?? settleCamera());

  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId('board')
      .minDistance(0)
      .onBegin(press)
      .onTouchesDown(count)
      .onUpdate(slide)
      .onFinalize(lift),
    Gesture.Pinch().runOnJS(true).onUpdate(pinch).onFinalize(endPinch),
  );
}

export function useBoardTouch(surface: Surface): { gesture: ComposedGesture; live: LiveTouch } {
  const dragged = useSharedValue<Point>({ x: 0, y: 0 });
  const trail = useSharedValue('');
  const camera = useSharedValue(surface.view);
  const [live] = useState((): LiveTouch => ({ grip: observable<Grip | undefined>(undefined), dragged, trail, camera }));
  const [fingers] = useState<Fingers>({});
  return { gesture: gestureOn(surface, live, fingers), live };
}
