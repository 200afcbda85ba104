import {HiddenProductsScreen} from '../../screens/HiddenProducts/HiddenProductsScreen';
import {TasteResultScreen} from '../../screens/TasteResult/TasteResultScreen';
import {TasteTestScreen} from '../../screens/TasteTest/TasteTestScreen';
import {YourTasteScreen} from '../../screens/YourTaste/YourTasteScreen';

export const tasteRoutes = [
  {
    name: 'TasteTest',
    component: TasteTestScreen,
    path: 'taste-test',
    options: {animation: 'slide_from_bottom', gestureEnabled: false},
  },
  {
    name: 'TasteResult',
    component: TasteResultScreen,
    options: {animation: 'fade'},
  },
  {name: 'YourTaste', component: YourTasteScreen, path: 'taste'},
  {
    name: 'HiddenProducts',
    component: HiddenProductsScreen,
    path: 'hidden-products',
  },
];
