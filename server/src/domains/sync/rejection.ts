const MESSAGES = {
  malformed: 'The event is malformed.',
  server_only: 'Only the server writes such events.',
  wrong_date: 'The date is not that of the instant and offset.',
  before_account: 'The instant is from before the account existed.',
  unknown_lesson: 'There is no such lesson.',
  unknown_booster: 'There is no such booster, or it is not published yet.',
  unknown_item: 'There is no such item.',
  wrong_item: 'That kind of item does not belong in this event.',
  wrong_answer: 'That kind of answer does not fit the item.',
  unknown_choice: 'The item has no such option.',
  repeated_question: 'A Boss asks each question once.',
  unknown_plan: 'This account has no such plan.',
} as const;

/** Why one event of a batch is not stored. */
export class Rejection extends Error {
  constructor(
    readonly code: keyof typeof MESSAGES,
    message: string = MESSAGES[code],
  ) {
    super(message);
  }
}
