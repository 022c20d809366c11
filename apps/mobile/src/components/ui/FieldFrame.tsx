import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Column gap="xs">
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error !== undefined ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="quiet">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}
