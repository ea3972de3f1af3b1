import type { newVersion as english } from '../en/newVersion';
import type { Translation } from '../Translation';

export const newVersion: Translation<typeof english> = {
  newVersion: { ready: 'ऐप का नया वर्ज़न आ गया है।', update: 'अपडेट करें' },
};
