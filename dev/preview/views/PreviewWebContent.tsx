export const PreviewWebContent = (): null => null;
