import ipaddr from 'ipaddr.js';

const GLOBAL_UNICAST_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether the server may connect to the IP `address`: a public one, or one in `allowedNetworks`. */
export function isAddressAllowed(address: string, allowedNetworks: readonly string[]): boolean {
  // `process` unwraps an IPv4 address that is written in IPv6 form.
  const parsed = ipaddr.process(address);
  const isInNetwork = (network: ReturnType<typeof ipaddr.parseCIDR>): boolean =>
    network[0].kind() === parsed.kind() && parsed.match(network);
  const isPublic =
    parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || isInNetwork(GLOBAL_UNICAST_IPV6));
  return isPublic || allowedNetworks.some((network) => isInNetwork(ipaddr.parseCIDR(network)));
}
