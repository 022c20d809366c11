export const RightsRequestRow: (props: {
  subjectType: 'artist' | 'campaign' | 'photo';
  subjectId: string;
}) => null = () => null;
