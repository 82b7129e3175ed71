/** A download belongs to the user, not to the app. */
export function discardExports(): void {}
