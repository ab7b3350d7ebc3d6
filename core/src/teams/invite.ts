/** Without 0, O, 1, I and L, which are mixed up when a code is read off a whiteboard. */
export const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** The length tells the two kinds apart. A staff code opens more, so it is harder to guess. */
export const CODE_LENGTH = { player: 6, staff: 10 } as const;

/** Takes a code in any letter case and spacing, or a pasted message with the invite link in it. */
export function cleanInviteCode(typed: string): string {
  const fromLink = /\bjoin\/(\w+)/i.exec(typed)?.[1];
  return (fromLink ?? typed).replace(/[\s-]/g, '').toUpperCase();
}

export function inviteCodeProblem(typed: string): 'required' | 'codeLength' | 'codeLetters' | undefined {
  const code = cleanInviteCode(typed);
  if (!code) return 'required';
  if (code.length !== CODE_LENGTH.player && code.length !== CODE_LENGTH.staff) return 'codeLength';
  return [...code].every((letter) => CODE_LETTERS.includes(letter)) ? undefined : 'codeLetters';
}
