/** An installed app needs no cache to start without a connection. */
export function enableOfflineStart(): void {}
