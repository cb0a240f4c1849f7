/** Facts for a screen reader, with a pause between, leaving out those that are absent. */
export const spokenLabel = (
  parts: (string | number | false | undefined)[],
): string => parts.filter(Boolean).join(', ');
