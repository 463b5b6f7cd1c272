import type { StandInStore, StoreKey } from '../../dev/standIns/store';
import type { Server } from '../../functions/src/core/server';
import type { Ports } from '../../functions/src/ports';
import type { ProviderStatus } from '../../functions/src/wallet/providers';

export type CrashPoint = 'crash_before_provider' | 'crash_after_provider';

type ProviderMethod<Input> = (input: Input) => Promise<ProviderStatus>;

export const PROVIDER_NAMES = ['paymentGateway', 'rechargeProvider'] as const;

export const HAS_STATUS_OUTAGE: StoreKey<boolean> = {
  name: 'hasStatusOutage',
  initialValue: false,
};

/** Makes both providers reject status requests while `HAS_STATUS_OUTAGE` is set. */
export function installStatusOutage(ports: Ports, store: StandInStore): void {
  const addOutage = (getStatus: ProviderMethod<string>) => (reference: string) =>
    store.read(HAS_STATUS_OUTAGE)
      ? Promise.reject(new Error('Simulated provider outage.'))
      : getStatus(reference);
  const gateway = ports.paymentGateway!;
  const provider = ports.rechargeProvider!;
  gateway.getChargeStatus = addOutage(gateway.getChargeStatus);
  gateway.getPayoutStatus = addOutage(gateway.getPayoutStatus);
  provider.getRechargeStatus = addOutage(provider.getRechargeStatus);
}

/** An instance that loses all database access at `crashPoint` of its first order. */
export function createCrashingServer(server: Server, crashPoint: CrashPoint): Server {
  let hasCrashed = false;

  function addCrash<Order>(submitOrder: ProviderMethod<Order>): ProviderMethod<Order> {
    return async (order) => {
      hasCrashed = true;
      if (crashPoint === 'crash_after_provider') await submitOrder(order);
      throw new Error(`Simulated ${crashPoint}.`);
    };
  }

  const gateway = server.ports.paymentGateway!;
  const provider = server.ports.rechargeProvider!;
  return {
    auth: server.auth,
    get db() {
      if (hasCrashed) throw new Error(`Simulated ${crashPoint}.`);
      return server.db;
    },
    ports: {
      ...server.ports,
      paymentGateway: {
        ...gateway,
        startCharge: addCrash(gateway.startCharge),
        startPayout: addCrash(gateway.startPayout),
      },
      rechargeProvider: { ...provider, startRecharge: addCrash(provider.startRecharge) },
    },
  };
}
