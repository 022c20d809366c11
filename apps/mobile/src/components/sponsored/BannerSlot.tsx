export const BannerSlot: () => null = () => null;
