import { getTranslator, resolveLanguage, type Language, type Translator } from '@cheerline/shared/copy';
import { getLocales } from 'expo-localization';
import { createDeviceStore } from './persisted-store';

/** `chosenLanguage` is null while the app follows the device's language. */
export const useLanguageStore = createDeviceStore<{ chosenLanguage: Language | null }>('language', {
  chosenLanguage: null,
});

const deviceLanguage = resolveLanguage(getLocales()[0].languageCode);

export function selectLanguage(state: { chosenLanguage: Language | null }): Language {
  return state.chosenLanguage ?? deviceLanguage;
}

export function getCurrentTranslator(): Translator {
  return getTranslator(selectLanguage(useLanguageStore.getState()));
}
