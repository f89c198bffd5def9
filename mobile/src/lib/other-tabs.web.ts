import type { TabNews } from './other-tabs';

const channel = new BroadcastChannel('gainline');

export function tellOtherTabs(news: TabNews): void {
  channel.postMessage(news);
}

export function hearOtherTabs(news: TabNews, listener: () => void): () => void {
  const hear = ({ data }: MessageEvent): void => void (data === news && listener());
  channel.addEventListener('message', hear);
  return () => channel.removeEventListener('message', hear);
}
