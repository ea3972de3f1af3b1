import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  sync: {
    badge: 'सिंक का हाल: {{state}}',
    synced: 'सिंक हुआ',
    pending: 'भेजना है: {{count}}',
    refused: '{{count}} नामंज़ूर',
    offline: 'ऑफ़लाइन',
    failed: 'सिंक रुका',
    checkDate: 'तारीख देखें',
    update: 'अपडेट करें',
    never: 'अभी तक सिंक नहीं हुआ',
    last: 'पिछला सिंक: {{when}}',
    waiting_one: '{{count}} एंट्री भेजनी है',
    waiting_other: '{{count}} एंट्री भेजनी हैं',
    safeHere_one: '{{count}} एंट्री इस फ़ोन में सेव है। सर्वर से संपर्क होते ही भेज दी जाएगी।',
    safeHere_other: '{{count}} एंट्री इस फ़ोन में सेव हैं। सर्वर से संपर्क होते ही भेज दी जाएँगी।',
    sent: '{{rows}} रिकॉर्ड भेजे',
    received: '{{rows}} रिकॉर्ड आए',
    now: 'अभी सिंक करें',
    refusedTitle: 'जो बदलाव नामंज़ूर हुए',
    dismiss: 'ठीक है',
    firstTitle: 'चक्की का बहीखाता आ रहा है',
    firstBody: 'ऐप खुला रखें। बीच में रुक गया, तो यहीं से आगे चलेगा।',
    firstArranging: 'सब आ गया। अब क्रम से लगाया जा रहा है…',
  },
  dateQuestion: {
    title: 'आज क्या तारीख है?',
    body: 'इस फ़ोन और सर्वर की तारीख अलग है। आपकी एंट्री यहाँ सुरक्षित हैं, और तारीख चुनते ही भेज दी जाएँगी।',
    waiting: 'सिंक रुका हुआ है। आज की तारीख चुनें।',
  },
};
