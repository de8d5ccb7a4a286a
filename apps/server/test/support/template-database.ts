import { scratchStorage } from './scratch-storage';

/** Migrates one database for the whole run, as copying it is much quicker. */
export async function setup() {
  const { name, discard } = await scratchStorage();
  process.env.TEMPLATE_DATABASE = name;
  return discard;
}
