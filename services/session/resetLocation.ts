/** A phone keeps no address: each workspace opens on Home. */
export function resetLocation(): void {}
