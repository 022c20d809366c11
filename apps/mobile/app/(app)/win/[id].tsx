import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { WinCelebration } from '@/components/ads/WinCelebration';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PlaceholderBlock } from '@/components/ui/Placeholders';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCopy } from '@/hooks/app/useCopy';
import { queries } from '@/lib/api/client';
import { navigateBack } from '@/lib/device/navigation';
import { spacing } from '@/theme';

export default function WinScreen() {
  const { t } = useCopy();
  const { id, winCount } = useLocalSearchParams<{ id: string; winCount?: string }>();
  const campaignQuery = useQuery(queries.campaigns.getOne(id));
  return (
    <Screen
      isDark
      header={
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} color="onDark" onPress={() => navigateBack()} />
        </View>
      }
    >
      {campaignQuery.data ? (
        <WinCelebration campaign={campaignQuery.data} newWinCount={Number(winCount ?? 0)} />
      ) : (
        <Card style={styles.fallback}>
          <QueryFallback query={campaignQuery} placeholder={<PlaceholderBlock height={240} />} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  fallback: { marginVertical: 'auto' },
});
