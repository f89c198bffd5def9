/** `unasked` means that asking will bring up the system's question. */
export type AlertPermission = 'granted' | 'unasked' | 'refused' | 'unavailable';
