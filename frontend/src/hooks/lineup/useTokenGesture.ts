import type { Point } from '@hoops/core/court/diagram.ts';
import { placeAt, TOKEN, zoomOn, type BoardLayout } from '@hoops/core/lineup/layout.ts';
import { intentAt, TAP_DRIFT, type BenchTouch } from '@hoops/core/lineup/swipe.ts';
import { useEffect, useMemo } from 'react';
import { Gesture, State, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Drag } from './useDrag';

const { ACTIVE } = State;
const HOLD_MS = 220;
/** So far across the bench lifts a token by itself: a browser reports no touches to a gesture once they have left it. */
const FLICK: [number, number] = [-3 * TAP_DRIFT, 3 * TAP_DRIFT];
const LIFT = { duration: 110 };
const LIFTED_SCALE = 1.22;
/** A browser follows the end of a drag with a click on where it began, late if it is busy. A new touch ends the wait. */
const CLICK_AFTER_DRAG_MS = 1000;

export interface TokenPlace {
  /** Null on an open spot. */
  entryId: string | null;
  width: number;
  zoom: number;
  /** For a bench token: the direction in which the bench scrolls, if it does. */
  bench?: 'still' | 'sideways' | 'upAndDown';
}

/** Only a swipe across the bench's direction lifts a token; one along it is left to scroll. */
function swipeFor(
  bench: TokenPlace['bench'],
  benchTouch: Drag['benchTouch'],
  touchedAt: SharedValue<BenchTouch | null>,
): PanGesture {
  if (!bench || bench === 'still') {
    return Gesture.Pan().activeOffsetX([-TAP_DRIFT, TAP_DRIFT]).activeOffsetY([-TAP_DRIFT, TAP_DRIFT]);
  }
  const pan = bench === 'sideways' ? Gesture.Pan().activeOffsetY(FLICK) : Gesture.Pan().activeOffsetX(FLICK);
  return pan
    .onTouchesDown(({ allTouches: [touch] }) => {
      'worklet';
      if (!touch) return;
      const start = { x: touch.absoluteX, y: touch.absoluteY, scrolls: bench };
      touchedAt.set(start);
      benchTouch.set(start);
    })
    .onTouchesMove(({ allTouches: [touch], state }, gesture) => {
      'worklet';
      const start = touchedAt.get();
      if (!touch || !start || state === ACTIVE) return;
      const intent = intentAt(start, { x: touch.absoluteX, y: touch.absoluteY });
      if (intent === 'lift') gesture.activate();
      if (intent === 'scroll') gesture.fail();
    })
    .onFinalize(() => {
      'worklet';
      benchTouch.set(null);
    });
}

/** A swipe or a short hold lifts the token. `press` is for the button inside the gesture's view. */
export function useTokenGesture(
  drag: Drag,
  layout: BoardLayout,
  { entryId, width, zoom, bench }: TokenPlace,
  onTap: () => void,
): { gesture: ComposedGesture; press: () => void } {
  const touchedAt = useSharedValue<BenchTouch | null>(null);
  const droppedAt = useSharedValue(0);

  const gesture = useMemo(() => {
    const { x, y, scale, grip, slack, over, holder, homes, scrolled } = drag;
    const tell = drag.carry.set;
    const id = entryId ?? '';
    const liftedScale = LIFTED_SCALE * zoomOn(layout.court);
    const { above } = TOKEN;

    const restingAt = (): Point => {
      'worklet';
      const scroll = bench ? scrolled.get() : { x: 0, y: 0 };
      const home = homes.get()[id] ?? scroll;
      return { x: home.x - scroll.x, y: home.y - scroll.y };
    };

    // The token's own view stays put during a drag, so a touch relative to it is a point on the board.
    const follow = (touch: Point): Point => {
      'worklet';
      const rest = restingAt();
      const finger = { x: rest.x - width / 2 + touch.x, y: rest.y - above * zoom + touch.y };
      x.set(finger.x);
      y.set(finger.y);
      return finger;
    };

    const carrying = (pan: PanGesture, start: 'swipe' | 'hold'): PanGesture =>
      pan
        .withTestId(`${start}-${id}`)
        .enabled(id !== '')
        .maxPointers(1)
        .onBegin(() => {
          'worklet';
          droppedAt.set(0);
        })
        .onStart((touch) => {
          'worklet';
          const [rest, finger] = [restingAt(), follow(touch)];
          holder.set(id);
          grip.set({ x: rest.x - finger.x, y: rest.y - finger.y });
          slack.set(1);
          slack.set(withTiming(0, LIFT));
          scale.set(zoom);
          scale.set(withTiming(liftedScale, LIFT));
          over.set(null);
          scheduleOnRN(tell, { entryId: id, over: null, dropped: false });
        })
        .onUpdate((touch) => {
          'worklet';
          if (holder.get() !== id) return;
          const place = placeAt(layout, follow(touch));
          if (place === over.get()) return;
          over.set(place);
          scheduleOnRN(tell, { entryId: id, over: place, dropped: false });
        })
        .onEnd((touch, completed) => {
          'worklet';
          droppedAt.set(Date.now());
          if (holder.get() !== id) return;
          const place = completed ? placeAt(layout, follow(touch)) : null;
          const travelled = Math.hypot(touch.translationX, touch.translationY);
          const tapped = completed && start === 'hold' && travelled < 2 * TAP_DRIFT;
          holder.set(null);
          over.set(null);
          scheduleOnRN(tell, { entryId: id, over: tapped ? null : place, dropped: true, tapped });
        });

    return Gesture.Race(
      carrying(swipeFor(bench, drag.benchTouch, touchedAt), 'swipe'),
      carrying(Gesture.Pan().activateAfterLongPress(HOLD_MS), 'hold'),
    );
  }, [drag, layout, entryId, width, zoom, bench, touchedAt, droppedAt]);

  // Another coach's change can take a token away in mid-drag, and its gesture then never ends.
  useEffect(
    () => () => {
      const held = drag.carry.get();
      if (!held || held.dropped || held.entryId !== entryId) return;
      drag.holder.set(null);
      drag.over.set(null);
      drag.carry.set(null);
    },
    [drag, entryId],
  );

  function press(): void {
    if (Date.now() - droppedAt.get() > CLICK_AFTER_DRAG_MS) onTap();
  }

  return { gesture, press };
}
