/** A phone has no browser tab to name. Only the web twin has work to do. */
export const useDocumentTitle: (title: string) => void = () => {};
