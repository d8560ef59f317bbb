import type { Suffix, Wedge } from '@warehouse/core/scan/wedge';
import { create } from 'zustand';

export interface ScanListener {
  /** Shared by the screen's field and its layers' fields, so that a scan stays whole while a sheet opens. */
  wedge: Wedge;
  /** `suffix` is null for text that was typed by hand. */
  onEntry(value: string, suffix: Suffix | null): void;
}

interface ScanRouting {
  /** The screen in front, if it takes scans. */
  listener: ScanListener | null;
  /** The ids of the open sheets and cameras. The last one has the keyboard. */
  layers: string[];
}

export const useScanRouting = create<ScanRouting>(() => ({ listener: null, layers: [] }));

export function scanListener(): ScanListener | null {
  return useScanRouting.getState().listener;
}

/** Sends every scan to the listener, until the result is called. */
export function listenForScans(listener: ScanListener): () => void {
  useScanRouting.setState({ listener });
  return () => {
    if (scanListener() === listener) useScanRouting.setState({ listener: null });
  };
}

/** Gives a layer the keyboard, until the result is called. */
export function openLayer(id: string): () => void {
  useScanRouting.setState(({ layers }) => ({ layers: [...layers, id] }));
  return () => useScanRouting.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
}
