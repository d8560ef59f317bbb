import type { LineView } from '@warehouse/core/loop/line-view';
import type { Feedback } from '@warehouse/core/loop/outcome';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LoopStore, Send } from './loop-store';

export type { Send };

/** What a camera or a sheet over the loop is given. */
export interface OverlayProps {
  view: LineView;
  feedback: Feedback | undefined;
  send: Send;
  onClose(): void;
}

export const LoopContext = createContext<StoreApi<LoopStore> | null>(null);

export function useLoopStore(): StoreApi<LoopStore> {
  const store = use(LoopContext);
  if (!store) throw new Error('The loop is used outside a LoopGate');
  return store;
}

/** Redraws only when the selected value, or one of its fields, changes. */
export function useLoop<T>(select: (loop: LoopStore) => T): T {
  return useStore(useLoopStore(), useShallow(select));
}

export function useLine<T>(select: (view: LineView) => T): T {
  return useLoop(({ view }) => select(view!));
}

/** These never change, so using them redraws nothing. */
export function useLoopActions(): Pick<LoopStore, 'send' | 'open' | 'end'> {
  return useLoopStore().getInitialState();
}
