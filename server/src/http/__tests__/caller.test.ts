import { expect, test } from 'vitest';
import { clientAddress } from '../caller';

const of = (ip) => clientAddress({ ip });

test('counts one IPv6 network as one client, and an IPv4 address the same in either notation', () => {
  expect(of('2001:db8:1:2::a')).toBe(of('2001:db8:1:2:ffff::b'));
  expect(of('2001:db8:1:2::a')).not.toBe(of('2001:db8:1:3::a'));
  expect(of('::ffff:192.0.2.7')).toBe(of('192.0.2.7'));
  expect(of('::ffff:192.0.2.7')).not.toBe(of('::ffff:192.0.2.8'));
});
