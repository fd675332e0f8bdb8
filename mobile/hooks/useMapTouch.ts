import { distance, type Point } from '@dahlia/domain/map/geometry';
import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Something under the finger that can be dragged. */
export interface Grip {
  move(to: Point): void;
  drop(at: Point): void;
  cancel(): void;
}

interface Handlers {
  gripAt(point: Point): Grip | undefined;
  onTap(point: Point): void;
  onPan(from: Point, to: Point, zoom: number): void;
}

interface Touch {
  /** The board's top left corner on the page. */
  corner: Point;
  fingers: Point[];
  hasMoved: boolean;
  grip?: Grip;
}

/** A finger that moves less than this is tapping. */
const SLOP = 8;

const onBoard = (corner: Point, at: { pageX: number; pageY: number }) => ({
  x: at.pageX - corner.x,
  y: at.pageY - corner.y,
});

const middle = (a: Point, b = a): Point => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

/** Taps, drags, pans and pinches, on a view whose children take no touches. */
export function useMapTouch({ gripAt, onTap, onPan }: Handlers): ViewProps {
  const current = useRef<Touch>(undefined);

  function onResponderGrant({ nativeEvent: event }: GestureResponderEvent) {
    const at = { x: event.locationX, y: event.locationY };
    const corner = { x: event.pageX - at.x, y: event.pageY - at.y };
    const grip = gripAt(at);
    current.current = { corner, fingers: [at], hasMoved: false, grip };
  }

  function onResponderMove({ nativeEvent }: GestureResponderEvent) {
    const touch = current.current;
    if (!touch) return;
    const fingers = nativeEvent.touches.map(at => onBoard(touch.corner, at));
    const [[was, otherWas], [now, otherNow]] = [touch.fingers, fingers];
    if (!was || !now) return;
    if (!touch.hasMoved && !otherNow && distance(was, now) < SLOP) return;

    if (fingers.length !== touch.fingers.length) {
      // A second finger turns a drag into a pinch, and the flower stays put.
      touch.grip?.cancel();
      touch.grip = undefined;
    } else if (touch.grip) {
      touch.grip.move(now);
    } else {
      const spread = otherWas && distance(was, otherWas);
      const zoom = spread && otherNow ? distance(now, otherNow) / spread : 1;
      onPan(middle(was, otherWas), middle(now, otherNow), zoom);
    }
    touch.fingers = fingers;
    touch.hasMoved = true;
  }

  function onResponderRelease(event: GestureResponderEvent) {
    const touch = current.current;
    if (!touch) return;
    const at = onBoard(touch.corner, event.nativeEvent);
    if (touch.hasMoved) return touch.grip?.drop(at);
    // Otherwise a browser follows up with a click on whatever the tap opened.
    event.preventDefault();
    onTap(at);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => current.current?.grip?.cancel(),
    onResponderGrant,
    onResponderMove,
    onResponderRelease,
  };
}
