import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, spacing } from '@/theme';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';

export function PlaceholderBlock({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  return <View style={[styles.block, { width, height }]} />;
}

/** A skeleton for a card with a label, a headline and a body of `bodyHeight` points. */
export function CardPlaceholder({ bodyHeight = 96 }: { bodyHeight?: number }) {
  return (
    <Card>
      <PlaceholderBlock width="30%" height={14} />
      <PlaceholderBlock width="55%" height={32} />
      <PlaceholderBlock height={bodyHeight} />
    </Card>
  );
}

/** A skeleton for a group of `MenuRow`s. */
export function RowsPlaceholder({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <PlaceholderBlock width={40} height={40} />
          <Column gap="sm" isFlexible>
            <PlaceholderBlock width="50%" height={14} />
            <PlaceholderBlock width="75%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control, backgroundColor: colors.neutralTint },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
