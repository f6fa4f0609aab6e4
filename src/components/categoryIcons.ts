import Baby from 'lucide-react-native/icons/baby';
import Beer from 'lucide-react-native/icons/beer';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconSource } from './Icon';

const ICONS_BY_NAME = new Map([
  ['utensils', Utensils],
  ['shopping-basket', ShoppingBasket],
  ['tram-front', TramFront],
  ['ticket', Ticket],
  ['coffee', Coffee],
  ['plane', Plane],
  ['shopping-bag', ShoppingBag],
  ['heart-pulse', HeartPulse],
  ['house', House],
  ['shapes', Shapes],
  ['gift', Gift],
  ['paw-print', PawPrint],
  ['car', Car],
  ['fuel', Fuel],
  ['beer', Beer],
  ['cake-slice', CakeSlice],
  ['shirt', Shirt],
  ['scissors', Scissors],
  ['dumbbell', Dumbbell],
  ['graduation-cap', GraduationCap],
  ['baby', Baby],
  ['smartphone', Smartphone],
  ['gamepad-2', Gamepad2],
  ['hand-heart', HandHeart],
]);

/** The values that a category's `icon` can have, in the icon picker's order. */
export const CATEGORY_ICON_NAMES = [...ICONS_BY_NAME.keys()];

/** An unknown `name`, which a newer version may have synced, gets a neutral icon. */
export function getCategoryIcon(name: string): IconSource {
  return ICONS_BY_NAME.get(name) ?? Shapes;
}
