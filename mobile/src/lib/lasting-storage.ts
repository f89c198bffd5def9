/** Whether this is the web version, opened from an iPhone's or iPad's Home Screen. */
export const isOnHomeScreen = false;

/** Resolves to whether storage is safe from being erased to make room. A phone app's always is. */
export const askToKeepStorage = async (): Promise<boolean> => true;
