import fc from 'fast-check';

// One fixed seed, so that a property test fails on every run or on none. `SEED=7` explores another.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
