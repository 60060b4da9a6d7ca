export function SetupChecklist(_props: object) {
  return null;
}
