import * as v from 'valibot';
import { defineSetting } from './settings';

export const appLockOn = defineSetting('appLock', v.boolean(), false);
