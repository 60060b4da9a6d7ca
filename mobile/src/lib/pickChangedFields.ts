/**
 * The fields of `output` whose form value differs from its initial value. An update carries only these, so that it
 * cannot overwrite a colleague's edits to other fields.
 */
export function pickChangedFields<Output extends object>(
  output: Output,
  values: Partial<Record<keyof NoInfer<Output>, unknown>>,
  initialValues: Partial<Record<keyof NoInfer<Output>, unknown>>,
): Partial<Output> {
  const hasChanged = (field: keyof Output) => JSON.stringify(values[field]) !== JSON.stringify(initialValues[field]);
  return Object.fromEntries(
    Object.entries(output).filter(([field]) => hasChanged(field as keyof Output)),
  ) as Partial<Output>;
}
