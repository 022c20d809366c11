import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Without `children`, it titles the list that follows it. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={children === undefined && styles.listTitle}>
      <Row justify="space-between" style={action ? styles.titleRowWithAction : styles.titleRow}>
        <AppText role="heading" variant="eyebrow" color="quiet">
          {title}
        </AppText>
        {action && <TextButton {...action} />}
      </Row>
      <Column>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the parent's gap, so that the title is as close to a list as to `children`.
  listTitle: { marginBottom: -spacing.md },
  titleRow: { paddingVertical: spacing.sm },
  titleRowWithAction: { marginTop: -spacing.sm },
});
