const ALREADY_DECIDED_MESSAGE = 'Another admin just decided this one.';

export default {
  already_decided: ALREADY_DECIDED_MESSAGE,
  correction_decided: ALREADY_DECIDED_MESSAGE,
};
