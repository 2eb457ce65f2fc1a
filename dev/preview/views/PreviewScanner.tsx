export const PreviewScanner = (): null => null;
