import ipaddr from 'ipaddr.js';

/** False for loopback, private, link-local, carrier, multicast, reserved and translated ranges, in either family. */
export function isPublicAddress(ip: string): boolean {
  const address = ipaddr.process(ip);
  // Only 2000::/3 is routed on the internet; the rest includes old ways to write an IPv4 address.
  const routed = address.kind() === 'ipv4' || address.match(ipaddr.parseCIDR('2000::/3'));
  return routed && address.range() === 'unicast';
}

export function isLoopback(ip: string): boolean {
  return ipaddr.isValid(ip) && ipaddr.process(ip).range() === 'loopback';
}

/** What a rate limit counts as one client. An IPv6 customer gets a whole /64, and may use any address in it. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip.replace(/:\d+$/, '');
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
