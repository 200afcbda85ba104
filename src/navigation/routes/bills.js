import {AddBillScreen} from '../../screens/AddBill/AddBillScreen';
import {BillReviewScreen} from '../../screens/BillReview/BillReviewScreen';
import {PasteBillScreen} from '../../screens/PasteBill/PasteBillScreen';

export const billRoutes = [
  {name: 'AddBill', component: AddBillScreen, path: 'add-bill'},
  {name: 'PasteBill', component: PasteBillScreen},
  {
    name: 'BillReview',
    component: BillReviewScreen,
    path: 'bills/:billId',
    getId: ({params}) => params.billId,
  },
];
