export const TASK_FLAGS = {
  done_but_cancelled: 'The task was done, though the office cancelled it.',
  done_but_reassigned: 'The task was done from a vehicle that it is not assigned to.',
  earlier_attempt: 'An outcome arrived for an attempt that the office had postponed or reopened.',
  finished_twice: 'The task was finished twice. A completion outranks a failure.',
  proof_missing: 'The task was completed without the photo or signature it needs.',
  far_from_site: 'The task was completed or failed more than 500 m from its pin.',
  no_position: 'The task was failed by a phone that had no position.',
  signed_again: "A signature was added over another driver's signature or outcome.",
  outcome_not_applied:
    'A phone that had been cut off sent an outcome, which is kept only as a step.',
};
