export const TEST_SIGNING_KEY = 'a fixed key for tests and development, public and so worthless';
