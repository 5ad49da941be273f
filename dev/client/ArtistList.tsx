// UNIMPLEMENTED
export function ArtistList(_props: { onChoose(artistId: string): void }): null {
  return null;
}
