/** Most desktop browsers have no share sheet. There `copy` goes to the clipboard instead. */
async function share(data: ShareData, copy: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(copy);
    return 'copied';
  }
  await navigator.share(data).catch((error: DOMException) => {
    const dismissed = error.name === 'AbortError';
    if (!dismissed) throw error;
  });
  return 'shared';
}

export function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  return share({ title, url }, url);
}

export function shareText(text: string): Promise<'shared' | 'copied'> {
  return share({ text }, text);
}
