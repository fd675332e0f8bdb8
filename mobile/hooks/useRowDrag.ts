import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { Animated } from 'react-native';

/** Within this of the list's top or foot, a held row makes it scroll. */
const EDGE = 72;
const SLOP = 8;
const TICK_MS = 16;

export interface RowMove {
  id: string;
  to: number;
}

interface Rows {
  /** From the top of one row to the top of the next. */
  pitch: number;
  count: number;
}

/** Follows a row that is dragged along a list of equally tall rows. */
class RowDrag<Item> {
  /** The top of the held row, from the top of the list's window. */
  readonly top = new Animated.Value(0);
  private held?: RowMove &
    Rows & { startTop: number; startY: number; pulled: number };
  private timer?: ReturnType<typeof setInterval>;
  private ticksAtEdge = 0;

  constructor(
    private readonly list: RefObject<FlashListRef<Item> | null>,
    private readonly show: (move: RowMove | undefined) => void
  ) {}

  lift(move: RowMove, rows: Rows, startY: number): void {
    const startTop = move.to * rows.pitch - this.scrolledPastFirst();
    this.held = { ...move, ...rows, startTop, startY, pulled: 0 };
    this.top.setValue(startTop);
    this.show(move);
    clearInterval(this.timer);
    this.timer = setInterval(() => this.scrollAtEdge(), TICK_MS);
  }

  pull(pageY: number): void {
    const { held } = this;
    if (!held) return;
    held.pulled = pageY - held.startY;
    const top = held.startTop + held.pulled;
    this.top.setValue(top);
    const index = Math.round((top + this.scrolledPastFirst()) / held.pitch);
    const to = Math.max(0, Math.min(index, held.count - 1));
    if (to === held.to) return;
    held.to = to;
    this.show({ id: held.id, to });
  }

  /** Gives the move. It stays on show until `settle`, so nothing jumps back. */
  release(): RowMove | undefined {
    const { held } = this;
    clearInterval(this.timer);
    this.held = undefined;
    return held;
  }

  settle(): void {
    if (!this.held) this.show(undefined);
  }

  private scrolledPastFirst(): number {
    const list = this.list.current;
    if (!list) return 0;
    return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  }

  private scrollAtEdge(): void {
    const { held } = this;
    const list = this.list.current;
    if (!held || !list || Math.abs(held.pulled) < SLOP) return;
    const top = held.startTop + held.pulled;
    const below = top + held.pitch - (list.getWindowSize().height - EDGE);
    const depth =
      held.pulled < 0 ? Math.min(0, top - EDGE) : Math.max(0, below);
    this.ticksAtEdge = depth === 0 ? 0 : this.ticksAtEdge + 1;
    if (depth === 0) return;
    // It gathers speed, so that a long garden can be crossed.
    const step = (depth / 8) * Math.min(1 + this.ticksAtEdge / 60, 8);
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false });
    this.pull(held.startY + held.pulled);
  }
}

export function useRowDrag<Item>(list: RefObject<FlashListRef<Item> | null>) {
  const [move, setMove] = useState<RowMove>();
  const [drag] = useState(() => new RowDrag(list, setMove));
  useEffect(() => () => void drag.release(), [drag]);
  return { drag, move };
}
