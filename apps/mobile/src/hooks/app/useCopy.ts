import { getTranslator, type Translator } from '@cheerline/shared/copy';
import { selectLanguage, useLanguageStore } from '@/lib/stores/language';

export function useCopy(): Translator {
  return getTranslator(useLanguageStore(selectLanguage));
}
