import { RIGHTS_BASES } from '@cheerline/shared/rules/campaigns';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';
import type { AnnouncementFormState, DesignValue } from '@/hooks/ads/useAnnouncementForm';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, radii } from '@/theme';
import { ImageField } from '../../media/ImageField';
import { MediaImage } from '../../media/MediaImage';
import { Button } from '../../ui/Button';
import { CheckboxField, RadioField } from '../../ui/ChoiceFields';
import { FieldFrame } from '../../ui/FieldFrame';
import { InputField } from '../../ui/InputField';

function DesignImageField({ value, onChange, error }: FieldBinding<DesignValue>) {
  const { t } = useCopy();
  const label = t('campaigns.designLabel');
  if (typeof value === 'string') {
    return (
      <FieldFrame label={label} error={error}>
        <MediaImage url={value} alt={label} isThumbnail contentFit="contain" style={styles.storedDesign} />
        <Button
          variant="secondary"
          isCompact
          icon={ImagePlus}
          label={t('campaigns.replaceDesign')}
          onPress={() => onChange(null)}
        />
      </FieldFrame>
    );
  }
  return (
    <ImageField
      label={label}
      hint={t('campaigns.designHint')}
      purpose="campaign"
      error={error}
      value={value ? [value] : []}
      onChange={([image]) => onChange(image ?? null)}
    />
  );
}

export function DesignFields({ form }: { form: AnnouncementFormState }) {
  const { t } = useCopy();
  return (
    <>
      <DesignImageField {...form.bindField('designUrl')} />
      <RadioField
        {...form.bindField('rightsBasis')}
        label={t('campaigns.rightsBasisLabel')}
        options={RIGHTS_BASES.map((value) => ({
          value,
          label: t(`campaigns.${value}`),
          description: t(`campaigns.${value}Hint`),
        }))}
      />
      {form.values.rightsBasis === 'licensed' && (
        <InputField
          {...form.bindField('licenceNote')}
          label={t('campaigns.licenceNoteLabel')}
          hint={t('campaigns.licenceNoteHint')}
          multiline
        />
      )}
      <CheckboxField
        {...form.bindField('fanAdConfirmed')}
        label={t('campaigns.fanAdConfirmation')}
        description={t('campaigns.fanAdConfirmationHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  storedDesign: { height: 160, borderRadius: radii.control, backgroundColor: colors.neutralTint },
});
