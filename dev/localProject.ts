/** The `demo-` prefix makes the Firebase tools refuse to contact any real project. */
export const PROJECT_ID = 'demo-ayari';
export const FUNCTIONS_REGION = 'africa-south1';
export const LOOPBACK_HOST = '127.0.0.1';

/** One set of ports. Sets whose `portOffset` values differ by a multiple of 10 never overlap. */
export function getNetworkPorts(portOffset: number) {
  return {
    web: 8081 + portOffset,
    auth: 12000 + portOffset,
    firestore: 12001 + portOffset,
    firestoreWebsocket: 12002 + portOffset,
    functions: 12003 + portOffset,
    inspector: 12004 + portOffset,
    eventarc: 12005 + portOffset,
    tasks: 12006 + portOffset,
    hub: 12007 + portOffset,
    logging: 12008 + portOffset,
    control: 12009 + portOffset,
  };
}

export type NetworkPorts = ReturnType<typeof getNetworkPorts>;

export function getFunctionsUrl(host: string, ports: NetworkPorts): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
