export function StudioDirectory(_props: { cityId: string; onChangeCity: () => void }): null {
  return null;
}
