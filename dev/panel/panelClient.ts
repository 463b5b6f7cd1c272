import { useSyncExternalStore } from 'react';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../app/endpoints';
import type { PanelChange, PanelState } from './panelState';

const PANEL_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.control}/panel`;
const POLL_INTERVAL_MS = 1000;

type Listener = (state: PanelState, previousState: PanelState | undefined) => void;

const listeners = new Set<Listener>();
let currentState: PanelState | undefined;

/** `undefined` until the control server has answered. */
export function getPanelState(): PanelState | undefined {
  return currentState;
}

export function watchPanelState(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function usePanelState(): PanelState | undefined {
  return useSyncExternalStore(watchPanelState, getPanelState);
}

async function fetchPanelState(request?: RequestInit): Promise<void> {
  const response = await fetch(PANEL_URL, request);
  const body = await response.text();
  if (!response.ok) throw new Error(`${PANEL_URL} answered ${response.status}: ${body}`);
  if (body === JSON.stringify(currentState)) return;

  const previousState = currentState;
  currentState = JSON.parse(body) as PanelState;
  for (const listener of listeners) listener(currentState, previousState);
}

export function sendPanelChange(change: PanelChange): Promise<void> {
  return fetchPanelState({ method: 'POST', body: JSON.stringify(change) });
}

/** Keeps the last state while the device is offline. */
export function refreshPanelState(): Promise<void> {
  return fetchPanelState().catch(() => undefined);
}

export async function pollPanelState(): Promise<void> {
  await refreshPanelState();
  setTimeout(pollPanelState, POLL_INTERVAL_MS);
}
