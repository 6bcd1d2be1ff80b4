/** 1 is up and -1 is down. */
export type Direction = 1 | -1;

export interface Point {
  t: number;
  heightM: number;
}

/** A height change in one direction between two stops. */
export interface Movement {
  direction: Direction;
  start: Point;
  end: Point;
}

/** Returns how far `to` lies beyond `from` in `direction`; negative if it lies behind. */
export function getProgress(direction: Direction, from: Point, to: Point): number {
  return direction * (to.heightM - from.heightM);
}

export function getNetHeight({ direction, start, end }: Movement): number {
  return getProgress(direction, start, end);
}
