export const NotificationBridge: () => null = () => null;
