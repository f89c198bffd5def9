/** Most desktop browsers have no share sheet. There the link is copied instead. */
export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: DOMException) => {
    const dismissed = error.name === 'AbortError';
    if (!dismissed) throw error;
  });
  return 'shared';
}
