export const UPLOAD_FLAGS = {
  clock: "The phone's clock was wrong, so its times were shifted.",
  clock_unchecked: "It was timed with no signal, and the phone's clock could not be checked.",
  future: "It was dated in the server's future, so it took its time of arrival.",
  late: 'A phone changed it after the shift had been ended, or over 7 days afterwards.',
  after_cut_off: 'It was uploaded after the account was deactivated or its password reset.',
  mocked: 'Some of its positions came from an app that fakes them.',
};
