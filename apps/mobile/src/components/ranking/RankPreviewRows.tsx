export const RankPreviewRows: (props: { artistId: string; amount: number }) => null = () => null;
