export const FandomAds: (props: { artistId: string }) => null = () => null;
