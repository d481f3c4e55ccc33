import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the key under which a signed-out client is rate limited. One IPv6 subscriber holds a whole /64 network. */
export function getClientNetwork({ ip }: FastifyRequest): string {
    if (!ipaddr.isValid(ip)) {
        return 'unknown';
    }

    const address = ipaddr.process(ip);

    return (address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : address).toString();
}
