import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface Stat {
  label: string;
  /** An unknown value is shown as a dash. */
  value: string | null | undefined;
  /** Quiet text after a known value. */
  suffix?: string;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row gap="md" align="flex-start" justify="space-between" canWrap>
      {stats.map(({ label, value, suffix }) => (
        <Column key={label} gap="none" accessible style={styles.stat}>
          <AppText variant="eyebrow" color="quiet">
            {label}
          </AppText>
          <AppText variant="heading">
            {value ?? '–'}
            {value && suffix ? <AppText variant="caption" color="quiet">{` ${suffix}`}</AppText> : null}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stat: { maxWidth: '100%' } });
