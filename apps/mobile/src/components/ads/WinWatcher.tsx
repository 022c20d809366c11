export const WinWatcher: () => null = () => null;
