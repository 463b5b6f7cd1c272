import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** An IPv6 subscriber can use any address of a /64, so the prefix stands for the address. */
export function getNetworkKey(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const omittedCount = IPV6_GROUP_COUNT - ip.split(':').filter(Boolean).length;
  const groups = ip
    .replace('::', `:${'0:'.repeat(omittedCount)}`)
    .split(':')
    .filter(Boolean);
  return groups.slice(0, PREFIX_GROUP_COUNT).join(':');
}
