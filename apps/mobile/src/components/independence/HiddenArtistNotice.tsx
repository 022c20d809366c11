export const HiddenArtistNotice: (props: {
  artist: { id: string; name: string; hiddenReason: string | null };
}) => null = () => null;
