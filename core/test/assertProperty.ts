import * as fc from 'fast-check';

/** The fixed seed makes a failure reproducible. */
export function assertProperty<Inputs>(property: fc.Property<Inputs>) {
    return fc.assert(property, { seed: 1, numRuns: 300 });
}
