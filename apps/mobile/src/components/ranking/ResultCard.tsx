import type { DailyResult } from '@cheerline/shared/api/endpoints/ranking';
import { addDays } from '@cheerline/shared/rules/calendar';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '@/hooks/app/useCopy';
import { useDayKey } from '@/hooks/app/useServerClock';
import { spacing } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { formatResultHeadline, formatResultReason } from './result-text';
import { ShareResultDialog } from './ShareResultDialog';

interface ResultCardProps {
  result: DailyResult;
  action?: ButtonProps;
  onDismiss?: () => void;
}

export function ResultCard({ result, action, onDismiss }: ResultCardProps) {
  const translator = useCopy();
  const { t } = translator;
  const [isShareDialogOpen, setIsShareDialogOpen] = useState(false);
  const isYesterday = result.dayKey === addDays(useDayKey(), -1);
  const hasBonus = result.status === 'eligible';

  return (
    <Card>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <AppText role="heading" variant="eyebrow" color="quiet">
            {t(isYesterday ? 'ranking.yesterdayResult' : 'ranking.dayResult', { dayKey: result.dayKey })}
          </AppText>
          <AppText variant="heading" color={hasBonus ? 'rise' : 'text'}>
            {formatResultHeadline(translator, result)}
          </AppText>
          <AppText variant="caption" color="quiet">
            {formatResultReason(translator, result)}
          </AppText>
        </Column>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton icon={X} color="quiet" label={t('ranking.dismissResult')} onPress={onDismiss} />
          </View>
        )}
      </Row>
      {(hasBonus || action) && (
        <Row canWrap>
          {hasBonus && (
            <Button
              isCompact
              isFlexible
              variant="secondary"
              icon={Share2}
              label={t('common.share')}
              onPress={() => setIsShareDialogOpen(true)}
            />
          )}
          {action && <Button isCompact isFlexible variant="secondary" {...action} />}
        </Row>
      )}
      {isShareDialogOpen && <ShareResultDialog result={result} onClose={() => setIsShareDialogOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
