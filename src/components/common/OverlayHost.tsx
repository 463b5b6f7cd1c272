import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';

interface OverlayState {
  overlays: ReactNode;
  topHostId: string | undefined;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
}

export const OverlayContext = createContext<OverlayState | null>(null);

/**
 * Renders the toast and the confirmation dialog inside a native modal, which covers the root
 * window. Only the most recently mounted host renders them. While its modal is
 * closing (`isEnabled` is false), the overlays wait for the next host.
 */
export function OverlayHost({ isEnabled }: { isEnabled: boolean }) {
  const hostId = useId();
  const state = useContext(OverlayContext);
  if (!state) throw new Error('OverlayHost requires a UiProvider ancestor.');
  const { overlays, topHostId, registerHost } = state;

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return isEnabled && topHostId === hostId ? overlays : null;
}
