export const WEIGHING_FLAGS = {
  weights_differ: "The bridge's weight is not the one that the driver typed, which stands.",
  weighed_twice: 'A second result came for this weigh. The first stands.',
  replaces_colleague: "Another driver had already given this task's gross or tare.",
  weighed_but_cancelled: 'The bridge answered a cancelled request. Its weight does not count.',
};
