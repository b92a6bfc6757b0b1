const GROUP_LENGTH = 4;
const CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{4}\s?[A-HJ-NP-Z2-9]{4}\b/g;

/** "K7MP 4XRD" */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, GROUP_LENGTH)} ${inviteCode.slice(GROUP_LENGTH)}`;
}

/** Takes the code from the end of a pasted invitation. Other text passes unchanged: the server ignores case and separators. */
export function extractInviteCode(text: string): string {
  return text.match(CODE_PATTERN)?.at(-1) ?? text;
}
