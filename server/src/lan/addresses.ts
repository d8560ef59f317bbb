import { BlockList, isIPv4 } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';

/** IPv4 addresses that no public site has: private networks, shared address space as VPNs use it, and loopback. */
export const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '100.64.0.0/10',
  '127.0.0.0/8',
];

/** Networks of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;

const privateAddresses = new BlockList();
for (const [network = '', prefix] of PRIVATE_RANGES.map((range) => range.split('/'))) {
  privateAddresses.addSubnet(network, Number(prefix));
}

export function isPrivate(address: string): boolean {
  return privateAddresses.check(address, isIPv4(address) ? 'ipv4' : 'ipv6');
}

/** The private addresses at which a server that listens on `host` is reached. A phone's likeliest is first. */
export function reachableAddresses(
  host: string,
  interfaces: () => ReturnType<typeof networkInterfaces> = networkInterfaces,
): string[] {
  if (host !== '0.0.0.0') return [host];
  return Object.entries(interfaces())
    .sort(([a], [b]) => Number(VIRTUAL_INTERFACE.test(a)) - Number(VIRTUAL_INTERFACE.test(b)))
    .flatMap(([, assigned = []]) => assigned)
    .sort((a, b) => Number(a.internal) - Number(b.internal))
    .map(({ address }) => address)
    .filter((address) => isIPv4(address) && isPrivate(address));
}

/** Never the bare host name: a permitted name covers all names under it, and `shop` is also a public ending. */
export function localNames(): string[] {
  const [label = ''] = hostname().toLowerCase().split('.');
  return /^[a-z\d]([a-z\d-]*[a-z\d])?$/.test(label) ? ['localhost', `${label}.local`] : ['localhost'];
}
