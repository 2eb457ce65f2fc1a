import type {i18n as Translator} from 'i18next';

const memoiseCalls = <Callback extends CallableFunction>(callback: Callback): Callback => {
  const resultsByArguments = new Map<string, unknown>();
  return new Proxy(callback, {
    apply: (target, receiver, argumentList) => {
      const key = JSON.stringify(argumentList);
      if (!resultsByArguments.has(key)) {
        resultsByArguments.set(key, Reflect.apply(target, receiver, argumentList));
      }
      return resultsByArguments.get(key);
    },
  });
};

/**
 * Returns a translator for one export, whose `getFixedT` functions resolve each distinct text once.
 * Thousands of rows repeat a few texts, and an i18next lookup costs more than the rest of a row.
 */
export const cacheTranslations = (translator: Translator): Translator =>
  Object.assign(Object.create(translator), {
    getFixedT: (...parameters: unknown[]) =>
      memoiseCalls(Reflect.apply(translator.getFixedT, translator, parameters)),
  });
