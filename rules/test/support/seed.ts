import fc from 'fast-check';

// A fixed seed keeps every property test repeatable; set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 84), numRuns: 100 });
