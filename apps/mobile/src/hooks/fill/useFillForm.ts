import { endpoints } from '@cheerline/shared/api';
import type { FillReceipt } from '@cheerline/shared/api/endpoints/fills';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { api } from '@/lib/api/client';
import { invalidateScopes } from '@/lib/api/query-client';
import { useFillSheetStore } from '@/lib/stores/fill-sheet';
import { useApiForm } from '../forms/useApiForm';

export function useFillForm(artistId: string) {
  const initialAmount = useFillSheetStore((state) => state.initialAmount);
  const [idempotencyKey] = useState(randomUUID);
  const [receipt, setReceipt] = useState<FillReceipt | null>(null);

  const form = useApiForm({
    schema: endpoints.fillGauge.body,
    initialValues: { artistId, amount: String(initialAmount ?? '') },
    onSubmit: async (body) => {
      try {
        setReceipt(await api.fillGauge({ headers: { 'idempotency-key': idempotencyKey }, body }));
      } finally {
        invalidateScopes('profile', 'gauge');
      }
    },
  });
  return { form, receipt };
}
