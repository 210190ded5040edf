import type { Services } from '../services.ts';
import type { Delivery } from '../storage/fanOut.ts';

export type AlertContext = Services & Delivery;
