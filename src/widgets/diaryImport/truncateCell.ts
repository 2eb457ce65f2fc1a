const MAX_QUOTED_LENGTH = 40;

export const truncateCell = (text: string): string =>
  text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
