import { randomUUID } from 'node:crypto';
import { createApiClient } from '@vtc/core/contract/api-client';
import { routes } from '@vtc/core/contract/routes';
import { A_COMPANY_PROFILE } from './examples';
import { succeed, testDriver } from './test-driver';

/** Steers a dev server over HTTP alone, so it serves for one in another process too. */
export function remoteControl(url: string) {
  const call = createApiClient(url, fetch);

  /** Calls one of the `/dev` controls: a POST if there is a body. */
  async function control(path: string, body?: object) {
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${url}/dev/${path}`, body && post);
    if (!response.ok) throw new Error(`/dev/${path}: ${await response.text()}`);
    return JSON.parse(await response.text());
  }

  const now = async () => (await control('clock')).now;
  const mailTo = (address: string) => control(`mail?to=${encodeURIComponent(address)}`);
  const lastCodeFor = async (email: string) => (await mailTo(email))[0].text.match(/\d{6}/)[0];

  async function signIn(email: string) {
    await succeed(call(routes.sendSignInCode, { body: { email } }));
    return succeed(call(routes.signIn, { body: { email, code: await lastCodeFor(email) } }));
  }

  /** A new driver: by default a Premium SASU that charges 10 %. `profile: null` skips onboarding. */
  async function aDriver({
    email = `${randomUUID()}@driver.example`,
    premium = true,
    profile = {} as object | null,
  } = {}) {
    const driver = await testDriver({ email, call, now, signIn });
    if (premium) await control('lifetime-premium', { driverId: driver.id });
    if (profile) await driver.must.saveProfile({ body: { ...A_COMPANY_PROFILE, ...profile } });
    return driver;
  }

  return {
    call,
    control,
    now,
    mailTo,
    lastCodeFor,
    signIn,
    aDriver,
    setClock: (moment: string) => control('clock', { now: moment }),
    runJobs: () => control('jobs', {}),
  };
}
