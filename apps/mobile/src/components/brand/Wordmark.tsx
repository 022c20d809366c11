import Svg, { Path, Rect } from 'react-native-svg';
import { useCopy } from '@/hooks/app/useCopy';
import { colors, type ColorName } from '@/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';
import { LOGO_PATHS } from './logo-paths';

export function Wordmark({ color = 'text' }: { color?: ColorName }) {
  const { t } = useCopy();
  return (
    <Row>
      <Svg width={32} height={32} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.accent} />
        <Path
          d={LOGO_PATHS.line}
          stroke={colors.onDark}
          strokeWidth={3.5}
          strokeLinecap="round"
          fill="none"
        />
        <Path d={LOGO_PATHS.heart} fill={colors.onDark} />
      </Svg>
      <AppText variant="heading" color={color}>
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
