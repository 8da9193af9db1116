export type OptionalText = string | false | undefined;

/** Joins the parts that are present, each once. */
export function joinText(parts: OptionalText[], separator = ' · '): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}
