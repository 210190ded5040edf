import type { IconName } from '@components/common/Icon';
import type { Item } from '@weather-prep/core';

export const ITEM_ICONS: Record<Item, IconName> = {
  umbrella: 'umbrella',
  parasol: 'umbrella-beach',
  outer: 'hanger',
  mask: 'face-mask',
  water: 'cup-water',
  sunscreen: 'lotion',
};
