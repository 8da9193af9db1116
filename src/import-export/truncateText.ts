/** Shortens `text` to `maxLength` UTF-16 code units, including an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut inside a surrogate pair would leave invalid Unicode.
  const start = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${start.trimEnd()}…`;
}
