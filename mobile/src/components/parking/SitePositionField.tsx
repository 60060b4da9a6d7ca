export function SitePositionField(_props: {
  value: { lat: number; lng: number } | null;
  onChange: (position: { lat: number; lng: number }) => void;
}) {
  return null;
}
