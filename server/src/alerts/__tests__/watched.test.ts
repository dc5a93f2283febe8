import { cancelled, delayed, runUpdate } from '@perron/dev/feeds/live-message';
import { startTestServer } from '@perron/dev/testing/test-server';
import { checkedOnce, pushesSettled, signedInPhone } from '@perron/dev/testing/traveller';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { users } from '../../accounts/tables';
import { waitingPushes } from '../tables';
import { journeyOn, lines, QUICK, watcher } from './lines';

let server;
beforeAll(async () => void (server = await startTestServer({ timetable: lines(), settings: QUICK })));
afterEach(async () => {
  vi.restoreAllMocks();
  await server.publish();
  await checkedOnce(server);
  await server.context.db.delete(users);
});
afterAll(() => server.stop());

async function happen(...entities) {
  await server.publish(...entities);
  await pushesSettled(server);
}

describe('a push', () => {
  test('about a delay says when the traveller leaves and arrives, once', async () => {
    const kim = await watcher(server);
    await happen(delayed('IC1', 6));
    await happen(delayed('IC1', 7));
    expect(kim.pushes()).toMatchObject([
      {
        title: 'Alder → Birch',
        text: '08:00 to Birch is 6 min late and leaves at 08:06 from platform 4. You reach Birch at 08:36.',
        data: { savedTripId: kim.tripId, reason: 'delay' },
      },
    ]);
    expect(await kim.trips()).toMatchObject([{ lastNotifiedDelayMin: 6, checkedAt: expect.any(String) }]);
  });

  test('leaves out the delay and platform that the traveller saw on taking a replacement', async () => {
    const movedAndLate = (delayMin) =>
      runUpdate({ tripId: 'IC1', calls: [{ sequence: 1, delayMin, assignedStopId: 'Alder/6' }] });
    await happen(movedAndLate(6));
    const kim = await signedInPhone(server);
    await kim.save({ ...(await journeyOn(server)), newsSeen: true });
    await happen(movedAndLate(7));
    expect(kim.pushes()).toEqual([]);
    await happen(movedAndLate(11));
    expect(kim.pushes()).toMatchObject([{ data: { reason: 'delay' } }]);
  });

  test('about a cancellation names the next train, on each device in its language', async () => {
    const kim = await watcher(server);
    const tablet = await signedInPhone(server, { email: kim.email, platform: 'ios', locale: 'nl-NL' });
    await happen(cancelled('IC1'));
    expect(kim.texts()).toEqual([
      '08:00 to Birch is cancelled. Take the 08:17 from platform 5, arriving 09:02.',
    ]);
    expect(tablet.pushes()).toMatchObject([
      {
        platform: 'ios',
        text: '08:00 naar Berk rijdt niet. Neem die van 08:17 vanaf spoor 5, aankomst 09:02.',
      },
    ]);
  });

  test('about a missed change goes out below the threshold', async () => {
    const kim = await watcher(server, { trips: 'IC1 S2' });
    await happen(delayed('IC1', 4));
    expect(kim.reasons()).toEqual(['missed_change']);
    expect(kim.texts()).toEqual([
      "You'll miss your change at Birch. Take the 09:03 instead, arriving 09:30.",
    ]);
  });

  test('holds all that one check finds', async () => {
    const kim = await watcher(server, { trips: 'IC1 S2', thresholdMin: 2 });
    await happen(
      runUpdate({ tripId: 'IC1', calls: [{ sequence: 1, delayMin: 2, assignedStopId: 'Alder/6' }] }),
    );
    expect(kim.texts()).toEqual([
      '08:00 to Birch leaves from platform 6 instead of 4. It is 2 min late and leaves at 08:02. ' +
        'Only 1 min to change at Birch. You reach Harbour at 09:00.',
    ]);
  });

  test('says "running again" on the word of a feed that speaks, never of an empty one', async () => {
    const kim = await watcher(server);
    await happen(cancelled('IC1'));
    await happen();
    await pushesSettled(server);
    expect(kim.reasons()).toEqual(['cancelled']);
    await server.publish(delayed('IC3', 0));
    await expect.poll(kim.reasons).toEqual(['cancelled', 'reinstated']);
  });

  test('is not repeated for the same journey saved twice, or deleted and saved again', async () => {
    const kim = await watcher(server);
    const twin = await kim.save(kim.planned);
    await happen(delayed('IC1', 6));
    for (const id of [kim.tripId, twin]) await kim.call('delete', `saved-trips/${id}`);
    await kim.save(kim.planned);
    await pushesSettled(server);
    expect(kim.reasons()).toEqual(['delay']);
  });

  test('waits for an account that has no device yet', async () => {
    const kim = await watcher(server);
    await kim.call('delete', 'auth/session');
    await happen(delayed('IC1', 6));
    const newPhone = await signedInPhone(server, { email: kim.email });
    await pushesSettled(server);
    expect([kim.pushes().length, newPhone.pushes().length]).toEqual([0, 1]);
  });

  test('is not sent more than two hours ahead', async () => {
    const kim = await watcher(server, { trips: 'S9' });
    await happen(cancelled('S9'));
    expect([kim.pushes(), (await kim.trips())[0].checkedAt]).toEqual([[], undefined]);
  });
});

const WAYS_TO_STOP = {
  deleteTrip: (kim) => kim.call('delete', `saved-trips/${kim.tripId}`),
  muteTrip: (kim) => kim.save(kim.planned, { notify: false }, kim.tripId),
  muteAccount: (kim) => kim.call('patch', 'me', { notify: false }),
  signOut: (kim) => kim.call('delete', 'auth/session'),
  deleteAccount: (kim) => kim.call('delete', 'me'),
  passPhoneOn: () => signedInPhone(server, { token: 'passPhoneOn' }),
};

async function leavers() {
  const ways = Object.keys(WAYS_TO_STOP);
  const people = await Promise.all(ways.map((token) => watcher(server, { device: { token } })));
  return {
    stop: () => Promise.all(ways.map((way, index) => WAYS_TO_STOP[way](people[index]))),
    pushedDespite: () => ways.filter((_way, index) => people[index].pushes().length > 0),
  };
}

test('whoever has stopped listening hears nothing', async () => {
  const [kim, others] = [await watcher(server), await leavers()];
  await others.stop();
  await happen(delayed('IC1', 6));
  expect([kim.reasons(), others.pushedDespite()]).toEqual([['delay'], []]);
});

describe('while the gateway fails', () => {
  test('a waiting push is replaced by a newer one, and dropped for whoever stops listening', async () => {
    const [kim, others] = [await watcher(server), await leavers()];
    const send = vi.spyOn(server.pushes, 'send').mockRejectedValue(new Error('down'));
    for (const minutes of [6, 20]) {
      await server.publish(delayed('IC1', minutes));
      await checkedOnce(server);
    }
    expect(await server.context.db.$count(waitingPushes)).toBe(7);
    await others.stop();
    send.mockRestore();
    await pushesSettled(server);
    expect([kim.texts(), others.pushedDespite()]).toEqual([[expect.stringContaining('20 min late')], []]);
    expect(await server.context.metrics.metrics()).toMatch(/perron_pushes_total\{outcome="failed"\} [1-9]/);
  });

  test('a trip that is deleted and saved again still gets its push', async () => {
    const kim = await watcher(server);
    const send = vi.spyOn(server.pushes, 'send').mockRejectedValue(new Error('down'));
    await server.publish(delayed('IC1', 6));
    await expect.poll(() => server.context.db.$count(waitingPushes, waitingPushes.hasFailed)).toBe(1);
    await kim.call('delete', `saved-trips/${kim.tripId}`);
    await kim.save(kim.planned);
    send.mockRestore();
    await pushesSettled(server);
    expect(kim.reasons()).toEqual(['delay']);
  });

  test('only the failed push is sent again, and only a dead token is dropped', async () => {
    const outcomes = ['sent', 'failed', 'dead_token', 'mismatch'];
    for (const token of outcomes) await watcher(server, { device: { token } });
    const tried = [];
    vi.spyOn(server.pushes, 'send').mockImplementation(async (pushes) =>
      pushes.map(({ token }) => (tried.push(token) <= outcomes.length ? token : 'sent')),
    );
    await happen(delayed('IC1', 6));
    expect(tried.slice(4)).toEqual(['failed']);
    await happen(delayed('IC1', 20));
    expect(tried.slice(5).sort()).toEqual(['failed', 'mismatch', 'sent']);
  });
});
