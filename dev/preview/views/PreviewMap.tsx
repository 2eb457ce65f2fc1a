export const PreviewMap = (): null => null;
