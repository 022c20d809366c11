import { create } from 'zustand';

export const useFillSheetStore = create<{ isOpen: boolean; initialAmount: number | null }>(() => ({
  isOpen: false,
  initialAmount: null,
}));

export function openFillSheet(initialAmount: number | null = null): void {
  useFillSheetStore.setState({ isOpen: true, initialAmount });
}

export function closeFillSheet(): void {
  useFillSheetStore.setState({ isOpen: false });
}
