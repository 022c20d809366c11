export const DailyResultCard: (props: { artistId: string }) => null = () => null;
