import { FakeUdpNetwork } from '@swipe-remote/dev/fakes/fake-udp-network';

import { sendMagicPacket } from './wake-on-lan';

const REQUEST = {
  macAddress: '02:1a:2b:3c:4d:fe',
  playerIp: '192.0.2.10',
  subnet: { phoneIp: '192.0.2.100', prefixLength: 24 },
};

test('sends six 0xff bytes and then the MAC address 16 times', async () => {
  const udp = new FakeUdpNetwork(() => []);

  await sendMagicPacket(udp.openSocket, REQUEST);

  const packetHex = Buffer.from(udp.sentPackets[0].payload).toString('hex');
  expect(packetHex).toBe(`ffffffffffff${'021a2b3c4dfe'.repeat(16)}`);
});

test.each([
  ['192.0.2.255', REQUEST.subnet],
  ['255.255.255.255', null],
])("sends to the player's IP and to %s when the subnet is %j", async (broadcastIp, subnet) => {
  const udp = new FakeUdpNetwork(() => []);

  await sendMagicPacket(udp.openSocket, { ...REQUEST, subnet });

  expect(udp.sentPackets.map(({ destination }) => destination)).toEqual([
    { ip: '192.0.2.10', port: 9 },
    { ip: broadcastIp, port: 9 },
  ]);
});

test.each([null, 'send-denied', 'bind-failed'])(
  'leaves no open socket with the fault %s',
  async (fault) => {
    const udp = new FakeUdpNetwork(() => []);
    udp.fault = fault;

    await sendMagicPacket(udp.openSocket, REQUEST);

    expect(udp.openSocketCount).toBe(0);
  },
);
