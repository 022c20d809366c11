import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, textVariants } from '@/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';

const BULLET_SIZE = spacing.sm;

export function RuleSection({
  title,
  rules,
  children,
}: {
  title: string;
  rules: string[];
  children?: ReactNode;
}) {
  return (
    <Section title={title}>
      <Card>
        {rules.map((rule) => (
          <Row key={rule} gap="md" align="flex-start">
            <View style={styles.bullet} />
            <AppText selectable>{rule}</AppText>
          </Row>
        ))}
      </Card>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    marginTop: (textVariants.body.lineHeight - BULLET_SIZE) / 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
