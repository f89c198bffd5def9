// A phone runs one copy of the app, so there is nobody to tell.
export type TabNews = 'session' | 'outbox';

export const tellOtherTabs: (news: TabNews) => void = () => {};

export const hearOtherTabs: (news: TabNews, listener: () => void) => () => void = () => () => {};
