export function InboxButton(_props: object) {
  return null;
}
