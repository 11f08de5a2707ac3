/** Phones activate any focused control with Space by themselves. */
export function enableSpaceKey(): void {}
