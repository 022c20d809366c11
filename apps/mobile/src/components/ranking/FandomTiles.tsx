export const FandomTiles: (props: { artistId: string }) => null = () => null;
