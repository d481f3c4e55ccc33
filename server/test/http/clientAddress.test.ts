import { expect, test } from 'vitest';
import { getClientNetwork } from '../../src/http/clientAddress.ts';

test.each([
    ['192.0.2.7', '192.0.2.7'],
    ['::ffff:192.0.2.7', '192.0.2.7'],
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
    ['not an address', 'unknown'],
])('the client %s is limited as %s', (ip, expectedNetwork) => {
    expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
