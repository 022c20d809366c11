import { AppText } from './AppText';
import { Column, Row } from './Layout';

export interface Stat {
  label: string;
  /** An unknown value is shown as a dash. */
  value: string | null | undefined;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row gap="md" align="flex-start" justify="space-between" canWrap>
      {stats.map(({ label, value }) => (
        <Column key={label} gap="none" accessible>
          <AppText variant="eyebrow" color="quiet">
            {label}
          </AppText>
          <AppText variant="heading">{value ?? '–'}</AppText>
        </Column>
      ))}
    </Row>
  );
}
