/** A browser runs nothing for a closed tab. */
export function startBackgroundPull(): void {}
