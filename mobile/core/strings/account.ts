export const account = {
  headline: 'Close the gap to your next role',
  lead: 'Fifteen minutes a day on the skills that stand between you and a promotion.',
  promises: {
    gaps: { title: 'See your gaps', text: 'Your résumé, read against the role you want' },
    plan: {
      title: 'Follow a 12-week plan',
      text: 'Real decisions and hard conversations, one a day',
    },
    score: { title: 'Watch it stick', text: 'A score that moves only with your answers' },
  },
  noPassword:
    'No email or password. One tap makes a private account that you can delete at any time.',
  signIn: 'Sign in',
  haveKey: 'I have an account key',
  startNew: 'Start a new account',
  expired: 'You were signed out. Sign in again to pick up where you were.',
  gone: 'The account that this phone used no longer exists. A new one starts empty.',
  keyTitle: 'Account key',
  keyWhere: 'It is in Settings on the phone that you used before.',
  keyMissing: 'Enter your account key.',
  keyUnknown: 'No account has this key. Check it for a typing mistake.',
  keyWhy: 'The only way back into your account on a new phone.',
  keyCare:
    'Keep it in a password manager. Anyone who has it can open your account, and we cannot recover it for you.',
  copyKey: 'Copy key',
  keyCopied: 'Key copied.',
  keyNotCopied: 'The key could not be copied. Select it and copy it by hand.',
  keySaved: 'I have saved my key',
} as const;
