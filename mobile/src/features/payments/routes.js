import { CheckoutResultScreen } from './screens/CheckoutResultScreen';
import { CheckoutScreen } from './screens/CheckoutScreen';
import { PaymentHistoryScreen } from './screens/PaymentHistoryScreen';
import { PayoutsScreen } from './screens/PayoutsScreen';
import { SavedCardsScreen } from './screens/SavedCardsScreen';

export default {
  screens: [
    { name: 'Checkout', component: CheckoutScreen, path: 'checkout/:kind/:purchaseId' },
    { name: 'CheckoutResult', component: CheckoutResultScreen },
    { name: 'PaymentHistory', component: PaymentHistoryScreen, path: 'payments' },
    { name: 'Payouts', component: PayoutsScreen, path: 'payouts' },
    { name: 'SavedCards', component: SavedCardsScreen },
  ],
};
