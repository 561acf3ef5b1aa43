import { AdminReviewScreen } from './screens/AdminReviewScreen';

export default {
  screens: [{ name: 'AdminReview', component: AdminReviewScreen, path: 'admin' }],
};
