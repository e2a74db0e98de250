export function CommunityFeed(_props: { cityId: string }): null {
  return null;
}
