import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import type { FieldBinding } from '@/hooks/forms/useApiForm';
import { colors, spacing } from '@/theme';
import { InputField } from '../ui/InputField';

/** Sits above the `PagedList` of a `list` screen. */
export function ArtistSearchField(binding: FieldBinding<string>) {
  const { t } = useCopy();
  return (
    <View style={styles.search}>
      <InputField
        {...binding}
        label={t('artists.searchLabel')}
        isLabelHidden
        placeholder={t('artists.searchPlaceholder')}
        leading={<Search size={20} color={colors.quiet} />}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
