import type { Point } from './swipe-geometry';

export interface TouchListener {
  /** The first finger lands. */
  startTouch: (position: Point, fingerId?: number) => void;
  /** A further finger lands. */
  addFinger: (position: Point, fingerId: number) => void;
  moveTouch: (position: Point, fingerId?: number) => void;
  /** A finger lifts while another stays down. */
  removeFinger: (fingerId: number) => void;
  endTouch: () => void;
  cancelTouch: () => void;
}
