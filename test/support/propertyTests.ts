import fc from 'fast-check';

// A fixed seed keeps runs reproducible; PROPERTY_SEED explores other inputs.
fc.configureGlobal({seed: Number(process.env.PROPERTY_SEED ?? 20270110)});
