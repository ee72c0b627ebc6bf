export const TASK_FLAGS = {
  done_but_cancelled: 'The task was done, though the office cancelled it.',
  done_but_reassigned: 'The task was done from a vehicle that it is not assigned to.',
  earlier_attempt: 'An outcome arrived for an attempt that the office had postponed or reopened.',
  finished_twice: 'The task was finished twice. A completion outranks a failure.',
  proof_missing: 'The task was completed without the photo or signature it needs.',
  far_from_site: 'The task was completed or failed more than 500 m from its pin.',
};
