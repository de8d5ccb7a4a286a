import { addMinutes } from '@vtc/core/calendar/instant';
import { isPassing } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { diceOf } from '@vtc/core/test/dice';
import { noNetwork, testPhone } from '../support/test-phone';
import { checkOutcome } from './check-outcome';
import { pickOfflineChange, pickOnlineRequest } from './driver-actions';

const PHONES = 3;
const STEPS = 60;
const LOSS = 0.15;
const DAY_MS = 86_400_000;

/**
 * One driver's phones run the real sync code against the real server, through lost requests and
 * replies, kills, wrong clocks, expired tokens and rival edits. It throws unless all ends well.
 * `plantBug` may damage each phone, to show that a fault would be caught.
 */
export async function simulate(server, seed, plantBug = (_phone) => {}) {
  const dice = diceOf(seed);
  const driver = await server.aDriver();
  const history = { saved: [], applied: new Map(), payments: 0 };
  let isCalm = false;

  async function change(phone) {
    const [route, request] = await pickOfflineChange(phone, dice);
    try {
      await phone.save(route, request);
      history.saved.push({ route, request });
    } catch (error) {
      // The phone refuses to queue a change to an order that it already holds as invoiced.
      if (error.cause?.code !== 'order_status_forbids') throw error;
    }
  }

  const unreliableNetwork = (phone) => async (url, init) => {
    if (!isCalm && dice.chance(LOSS)) return noNetwork();
    const response = await fetch(url, init);
    const text = await response.text();
    const write = `${init.method} ${url} ${init.body}`;
    if (response.ok && init.method === 'PATCH' && !history.applied.has(write)) {
      history.applied.set(write, { id: url.split('/').at(-1), changes: JSON.parse(init.body) });
    }
    // The driver goes on typing while a reply is on its way.
    if (!isCalm && !phone.isDoomed && dice.chance(0.1)) await change(phone);
    return !isCalm && dice.chance(LOSS) ? noNetwork() : new Response(text, response);
  };

  async function killMidway(phone) {
    const { onStatement } = phone;
    let statementsLeft = dice.between(1, 20);
    const killed = new Promise((resolve) => {
      phone.onStatement = (sql, run) =>
        --statementsLeft > 0 ? onStatement(sql, run) : resolve(phone.kill());
    });
    phone.isDoomed = true;
    await Promise.race([killed, dice.chance(0.5) ? phone.sync() : change(phone)]);
    Object.assign(phone, { onStatement, isDoomed: false });
    await phone.restart();
  }

  const signInAgain = async (phone) => phone.session.renew(await driver.newSession());

  /** As a driver does: tap again, perhaps after a restart, until there is a clear answer. */
  async function insist(phone) {
    const [route, intent] = (await pickOnlineRequest(phone, dice)) ?? [];
    const screen = { openedAt: phone.clock.now(), isFocused: () => true };
    while (route) {
      const result = await phone.device.perform(route, intent, screen);
      if (result.isOk() && route === routes.recordPayment) history.payments += 1;
      if (result.isOk() || !isPassing(result.error)) return;
      if (result.error.code === 'sign_in_required') await signInAgain(phone);
      if (dice.chance(0.3)) await phone.restart();
    }
  }

  const expireTokens = async () => server.setClock(addMinutes(await server.now(), 45));
  const revokeSignIn = (phone) =>
    server.call(routes.signOut, { body: phone.tokens() }).then(expireTokens);
  const sync = (phone) => phone.sync();
  const steps = [
    ...Array(7).fill(change),
    ...Array(6).fill(sync),
    killMidway,
    killMidway,
    insist,
    expireTokens,
  ];

  const phones = [];
  while (phones.length < PHONES) {
    const phone = await testPhone(server, driver);
    phone.clock.offsetMs += dice.pick([0, 0, -400 * DAY_MS, 3 * DAY_MS]);
    phone.fetch = unreliableNetwork(phone);
    plantBug(phone);
    phones.push(phone);
  }

  for (let step = 0; step < STEPS; step += 1) {
    await (dice.chance(0.01) ? revokeSignIn : dice.pick(steps))(dice.pick(phones));
  }

  isCalm = true;
  for (const phone of phones) await signInAgain(phone);
  for (const phone of [...phones, ...phones]) await phone.sync();
  await checkOutcome(driver, phones, history);
  for (const phone of phones) phone.close();
}
