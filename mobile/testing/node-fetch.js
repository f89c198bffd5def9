// Expo's preset replaces `fetch` with one that needs a phone, so Node's own is put aside first.
globalThis.nodeFetch = fetch;
