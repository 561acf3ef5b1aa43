export default {
  screens: [],
};
