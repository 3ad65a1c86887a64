/** A phone's app is on the device already. */
export async function keepAppOffline(): Promise<void> {}
