import { pluralize } from '../../utils/text';

export default {
  account_suspended: 'This account is suspended. See the privacy page for how to reach us.',
  identity_provider_unavailable: "That sign-in isn't available right now. Use your email instead.",
  invalid_identity_token: "We couldn't confirm that sign-in. Try again, or use your email.",
  mail_unavailable: "We couldn't send the email. Try again in a moment.",
  sign_in_expired: 'That code or link has expired or was already used. Get a new one.',
  unknown_city: 'Pick a city from the list.',
  username_taken: 'That username is taken. Try another.',
  wrong_code: ({ remainingAttemptCount }) =>
    remainingAttemptCount > 0
      ? `That code isn't right. ${pluralize(remainingAttemptCount, 'try', 'tries')} left.`
      : "That code isn't right, and that was the last try. Get a new one.",
};
