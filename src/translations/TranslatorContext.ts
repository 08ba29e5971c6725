import { createContext, useContext } from 'react';
import { TRANSLATORS, type Translator } from './translator';

export const TranslatorContext = createContext<Translator>(TRANSLATORS.en);

export function useTranslator(): Translator {
  return useContext(TranslatorContext);
}
