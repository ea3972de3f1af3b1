import type { statement as english } from '../en/statement';
import type { Translation } from '../Translation';

export const statement: Translation<typeof english> = {
  statement: {
    share: 'हिसाब भेजें',
    thisMonth: 'इस महीने का',
    lastMonth: 'पिछले महीने का',
    everything: 'शुरू से अब तक',
    title: 'ग्राहक का हिसाब: {{customer}}',
    upTo: '{{date}} तक',
    opening: 'पिछला बाकी: {{balance}}',
    noEntries: 'कोई एंट्री नहीं।',
    charged: 'पिसाई {{amount}} ({{weight}} × {{rate}})',
    chargedWithExtra: 'पिसाई {{amount}} ({{weight}} × {{rate}} + {{extra}})',
    balance: 'बाकी {{balance}}',
    then: {
      owed: '{{date}} को {{customer}} जी की तरफ़ {{mill}} के {{amount}} बाकी थे।',
      advance: '{{date}} को {{mill}} के पास {{customer}} जी के {{amount}} एडवांस जमा थे।',
      settled: '{{date}} को हिसाब बराबर था।',
    },
    now: {
      owed: 'आज {{customer}} जी की तरफ़ {{mill}} के {{amount}} बाकी हैं।',
      advance: 'आज {{mill}} के पास {{customer}} जी के {{amount}} एडवांस जमा हैं।',
      settled: 'आज हिसाब बराबर है।',
    },
  },
};
