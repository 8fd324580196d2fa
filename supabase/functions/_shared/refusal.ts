const REFUSALS = {
  bad_request: { status: 400, message: 'The request is not valid' },
  signed_out: { status: 401, message: 'Sign in first' },
  not_your_student: { status: 403, message: "Only the student's teacher can do this" },
  parents_only: { status: 403, message: 'Only a parent can link a child' },
  already_linked: { status: 409, message: 'This child is already linked' },
  code_invalid: { status: 410, message: 'Code invalid or expired' },
  too_many_attempts: { status: 429, message: 'Too many wrong codes. Try again in an hour' },
  server_error: { status: 500, message: 'The server failed. Try again' },
  send_failed: { status: 503, message: 'Not every parent has been notified yet. Try again' },
};

export type RefusalCode = keyof typeof REFUSALS;

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message = REFUSALS[code].message,
  ) {
    super(message);
    this.status = REFUSALS[code].status;
  }
}
