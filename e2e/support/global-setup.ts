import { serveWebApp } from './web-app';

/** Each worker reads the configuration anew, and so finds the port. */
export default async function setUp() {
  const { port, stop } = await serveWebApp();
  process.env.APP_PORT = String(port);
  return stop;
}
