/** Caches a slow conversion of text that many rows repeat. */
export const memoiseByText = <Result>(
  convertText: (text: string) => Result,
): ((text: string) => Result) => {
  const results = new Map<string, Result>();
  return text => {
    const result = results.get(text) ?? convertText(text);
    results.set(text, result);
    return result;
  };
};
