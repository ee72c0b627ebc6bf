export const TASK_FLAGS = {
  done_but_cancelled: 'The task was done, though the office cancelled it.',
  done_but_reassigned: 'The task was done from a vehicle that it is not assigned to.',
  finished_twice: 'The task was finished twice. The later outcome stands.',
  proof_missing: 'The task was completed without the photo or signature it needs.',
};
