function padTwoDigits(value: number | string): string {
  return String(value).padStart(2, "0");
}

/** `4:22`, or `1:02:30` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Reads `m:ss` or `h:mm:ss` as seconds. Returns null for anything else, such as `4:75`. */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  if (!/^\d+(:[0-5]\d){1,2}$/.test(trimmedText)) {
    return null;
  }
  return trimmedText.split(":").reduce((total, part) => total * 60 + Number(part), 0);
}

/**
 * A number pad has no colon, so typed digits fill a time from the right: `422` becomes `4:22`.
 * Pasted text with its own separators is kept, so that `parseDuration` judges it as it was written.
 */
export function formatDurationInput(text: string, previousText: string): string {
  const isKeystroke =
    Math.abs(text.length - previousText.length) === 1 &&
    (text.startsWith(previousText) || previousText.startsWith(text));
  // During fast typing, the native input applies several keystrokes before it receives the formatted text: `0:0422`, `4:`.
  const isKeystrokeBurst = previousText !== "" && /^[\d:]+:(\d{3,})?$/.test(text);
  if (!isKeystroke && !isKeystrokeBurst && /\D/.test(text.trim())) {
    return text;
  }
  const digits = text.replace(/\D/g, "").replace(/^0+/, "").slice(0, 6);
  if (digits === "") {
    return "";
  }
  const paddedDigits = digits.padStart(3, "0");
  return [paddedDigits.slice(0, -4), paddedDigits.slice(-4, -2), paddedDigits.slice(-2)]
    .filter(Boolean)
    .join(":");
}
