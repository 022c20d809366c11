import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useCopy } from '@/hooks/app/useCopy';
import type { FormState } from '@/hooks/forms/useApiForm';
import { Dialog } from './Dialog';

/** Asks before the screen closes with unsent input, whether by button, gesture or Android's back key. */
export function DiscardGuard({ form }: { form: Pick<FormState, 'isDirty' | 'isSubmitting'> }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t('common.discardTitle')}
      message={t('common.discardBody')}
      confirm={{
        label: t('common.discard'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction),
      }}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
