import { toProblem } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { expect, test } from 'vitest';
import { purchaseFlows } from './purchase-flows';

const FREE = {
  premiumUntil: null,
  subscription: null,
  stores: ['google'],
  checkedAt: '2027-03-15T09:00:00.000Z',
};
const SUBSCRIBED = {
  ...FREE,
  subscription: { store: 'google', status: 'renewing', accessUntil: '2027-04-15T09:00:00.000Z' },
};
const UNREACHABLE = err(toProblem({ code: 'unreachable' }));

/** Runs a flow, and tells what happened in order, ending with its outcome. */
async function storyOf(flow, { before = ok(FREE), after = ok(SUBSCRIBED), store = {} } = {}) {
  const story = [];
  const purchase = { receipt: 'token', finish: async () => story.push('finished') };
  const purchases = {
    store: 'google',
    subscribe: async () => story.push('paid') && purchase,
    restore: async () => [purchase],
    ...store,
  };
  const call = async (route) =>
    route === routes.submitReceipt ? story.push('sent') && after : before;
  const outcome = await purchaseFlows(purchases, { driverId: 'driver', call })[flow]();
  return [...story, outcome.match(String, ({ code }) => code)];
}

test('a purchase is finished only once the server has accepted it', async () => {
  expect(await storyOf('subscribe')).toEqual(['paid', 'sent', 'finished', 'subscribed']);
  expect(await storyOf('subscribe', { after: UNREACHABLE })).toEqual([
    'paid',
    'sent',
    'unreachable',
  ]);
});

test.each([
  ['the server is out of reach', UNREACHABLE, 'unreachable'],
  [
    'the server has not set this store up',
    ok({ ...FREE, stores: ['apple'] }),
    'store_not_configured',
  ],
  ['the driver has subscribed on another phone', ok(SUBSCRIBED), 'subscribed'],
])('no money is taken when %s', async (_, before, outcome) => {
  expect(await storyOf('subscribe', { before })).toEqual([outcome]);
});

test.each([
  ['cancelled', ['cancelled']],
  ['pending', ['pending']],
  ['already-owned', ['sent', 'finished', 'subscribed']],
])('a store that answers "%s" is no failure', async (answer, story) => {
  expect(await storyOf('subscribe', { store: { subscribe: async () => answer } })).toEqual(story);
});

test('a store that fails is reported in our own words', async () => {
  const store = { subscribe: () => Promise.reject(new Error('Billing unavailable')) };

  expect(await storyOf('subscribe', { store })).toEqual(['purchase_failed']);
});

test('restoring says so when nothing was bought, or what was bought is over', async () => {
  expect(await storyOf('restore', { store: { restore: async () => [] } })).toEqual([
    'no_running_subscription',
  ]);
  expect(await storyOf('restore', { after: ok(FREE) })).toEqual([
    'sent',
    'finished',
    'no_running_subscription',
  ]);
});
