import BedDouble from 'lucide-react-native/icons/bed-double';
import BusFront from 'lucide-react-native/icons/bus-front';
import Utensils from 'lucide-react-native/icons/utensils';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import ShoppingBagIcon from 'react-native-heroicons/outline/ShoppingBagIcon';

import type { Category } from '@/domain/schemas/fields';

import type { Glyph } from './Icon';
import { IconCircle } from './IconCircle';

export const CATEGORY_GLYPHS: Record<Category, Glyph> = {
  food: Utensils,
  transport: BusFront,
  stay: BedDouble,
  sight: CameraIcon,
  other: ShoppingBagIcon,
};

export function CategoryIcon({ category, diameter }: { category: Category; diameter?: number }) {
  return <IconCircle icon={CATEGORY_GLYPHS[category]} tone={category} diameter={diameter} />;
}
