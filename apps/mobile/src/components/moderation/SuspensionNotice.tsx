export const SuspensionNotice: () => null = () => null;
