import type { GaugeProgress } from '@cheerline/shared/rules/gauge';
import Flag from 'lucide-react-native/icons/flag';
import { useCopy } from '@/hooks/app/useCopy';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

const AMOUNT_STEPS = [10, 100, 1_000];
const BUTTON_PROPS = { variant: 'secondary', isCompact: true, isFlexible: true } as const;

interface QuickAmountsProps {
  gauge: GaugeProgress | undefined;
  maxAmount: number;
  onAdd: (step: number) => void;
  onSelect: (amount: number) => void;
}

export function QuickAmounts({ gauge, maxAmount, onAdd, onSelect }: QuickAmountsProps) {
  const { t, format } = useCopy();
  const pointsToGo = gauge && gauge.target - gauge.filled;
  return (
    <Column gap="sm">
      <Row canWrap>
        {AMOUNT_STEPS.map((step) => (
          <Button
            key={step}
            {...BUTTON_PROPS}
            label={`+${format.number(step)}`}
            onPress={() => onAdd(step)}
          />
        ))}
        <Button {...BUTTON_PROPS} label={t('fill.all')} onPress={() => onSelect(maxAmount)} />
      </Row>
      {pointsToGo !== undefined && pointsToGo <= maxAmount && (
        <Button
          {...BUTTON_PROPS}
          icon={Flag}
          label={t('fill.finishRound', { amount: pointsToGo })}
          onPress={() => onSelect(pointsToGo)}
        />
      )}
    </Column>
  );
}
