import type { Language } from '@cheerline/shared/copy';
import { useCopy } from '@/hooks/app/useCopy';
import { useLanguageStore } from '@/lib/stores/language';
import { Card } from '../ui/Card';
import { RadioField } from '../ui/ChoiceFields';

export function LanguageSetting() {
  const { t } = useCopy();
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  return (
    <Card>
      <RadioField<Language | null>
        label={t('account.languageLabel')}
        options={[
          { value: null, label: t('account.deviceLanguage') },
          { value: 'en', label: t('account.english') },
          { value: 'ko', label: t('account.korean') },
        ]}
        value={chosenLanguage}
        onChange={(language) => void useLanguageStore.setState({ chosenLanguage: language })}
      />
    </Card>
  );
}
