export const UPLOAD_FLAGS = {
  clock: "The phone's clock was wrong, so its times were shifted.",
  future: "It is dated in the server's future.",
  after_cut_off: 'It was uploaded after the account was deactivated or its password reset.',
  mocked: 'Some of its positions came from an app that fakes them.',
};
