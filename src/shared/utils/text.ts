export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? "";
}

/** Returns the first letters of the first and last names. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstLetter = ""]) => firstLetter);
  return [letters[0], letters.slice(1).at(-1)].join("").toUpperCase();
}
