import type { kinds as english } from '../en/kinds';
import type { Translation } from '../Translation';

export const kinds: Translation<typeof english> = {
  kinds: {
    opening: 'पुरानी बही से',
    charge: 'गेहूँ आया',
    cancelled: 'रद्द ऑर्डर',
    ground: 'पिस गया',
    delivery: 'आटा दिया',
    writeBack: 'माफ़ी वापस ली',
    payment: 'जमा',
    writeOff: 'माफ़ किए',
    refund: 'लौटाए',
    expense: 'खर्च',
  },
  entryAmounts: {
    opening: 'बाकी थे {{amount}}',
    advance: 'एडवांस थे {{amount}}',
    charge: 'पिसाई {{amount}}',
    writeBack: 'फिर से बाकी {{amount}}',
    payment: 'जमा {{amount}}',
    writeOff: 'माफ़ {{amount}}',
    refund: 'लौटाए {{amount}}',
    expense: 'खर्च {{amount}}',
    roundedOff: 'छुट्टे छोड़े {{amount}}',
    roundedUp: 'छुट्टे रखे {{amount}}',
  },
  entryNotes: { notWeighed: 'तौला नहीं' },
};
