export default {
  has_open_events: 'Complete or cancel your open events first.',
};
