import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { DateField, InputField } from '../ui/InputField';

interface ArtistDetailFieldsProps {
  bindField: (name: 'name' | 'group' | 'debutDate') => FieldBinding<string>;
  /** Only operators edit aliases. */
  aliases?: FieldBinding<string>;
}

export function ArtistDetailFields({ bindField, aliases }: ArtistDetailFieldsProps) {
  const { t } = useCopy();
  return (
    <>
      <InputField {...bindField('name')} label={t('artistRequests.nameLabel')} autoCorrect={false} />
      <InputField
        {...bindField('group')}
        label={t('artistRequests.groupLabel')}
        isOptional
        autoCorrect={false}
      />
      <DateField {...bindField('debutDate')} label={t('artistRequests.debutDateLabel')} />
      {aliases && (
        <InputField
          {...aliases}
          label={t('artistRequests.aliasesLabel')}
          hint={t('artistRequests.aliasesHint')}
          isOptional
          autoCorrect={false}
        />
      )}
    </>
  );
}
