/** A phone runs one copy of the app, so its storage is always free. */
export async function claimStorage(_onWait: () => void): Promise<void> {}
