import type { collect as english } from '../en/collect';
import type { Translation } from '../Translation';

export const collect: Translation<typeof english> = {
  collect: {
    title: 'वसूली',
    owed_one: '{{customers}} ग्राहक पर बाकी',
    owed_other: '{{customers}} ग्राहकों पर बाकी',
    ages: { upTo30Days: '30 दिन तक', upTo60Days: '31 से 60 दिन', upTo90Days: '61 से 90 दिन', older: '90 दिन से ज़्यादा' },
    owedOfAge: 'इतने दिनों से बाकी',
    oldestFirst: 'हर जमा सबसे पुराने उधार में से कटती है।',
    sort: 'क्रम',
    orders: { largest: 'बड़ा पहले', oldest: 'पुराना पहले' },
    nobody: 'किसी पर कुछ बाकी नहीं',
    nobodyOfAge: 'इतने दिनों का कोई उधार नहीं',
    inAll: 'कुल {{amount}} बाकी',
    since: '{{date}} से बाकी',
    sinceBeforeTheApp: 'ऐप से पहले का बाकी',
    lastPaid: 'आखिरी जमा {{date}}',
    neverPaid: 'अभी तक कुछ जमा नहीं',
    walkIn: 'फुटकर बोरियाँ, जिनके पैसे नहीं आए',
    call: 'फ़ोन करें',
    callCustomer: '{{name}} को फ़ोन करें',
    remind: 'याद दिलाएँ',
    remindCustomer: '{{name}} को याद दिलाएँ',
    bySms: 'SMS में खोलें',
    byOtherApp: 'दूसरे ऐप में खोलें',
    noDialler: 'यहाँ से फ़ोन नहीं लग सकता',
    noSmsApp: 'यहाँ से SMS नहीं जा सकता',
    numberIs: 'नंबर {{number}} है।',
  },
  reminder: {
    due: 'नमस्ते {{name}} जी, {{date}} से आपकी तरफ़ {{mill}} के {{amount}} बाकी हैं।',
    dueFromPaperBook:
      'नमस्ते {{name}} जी, आपकी तरफ़ {{mill}} के {{amount}} बाकी हैं। यह हिसाब हमारी पुरानी बही से चला आ रहा है।',
    pay: 'जब हो सके, जमा कर दीजिए। धन्यवाद।',
    payByUpi: 'जब हो सके, UPI से {{upiId}} पर या चक्की पर आकर जमा कर दीजिए। धन्यवाद।',
  },
  accountant: {
    title: 'अकाउंटेंट के लिए',
    body: 'ये CSV फ़ाइलें हैं, जो एक्सेल जैसे ऐप में खुलती हैं। इनके कॉलम के नाम अंग्रेज़ी में हैं।',
    span: 'कब से कब तक',
    year: 'अप्रैल {{first}} से मार्च {{last}}',
    writing: 'फ़ाइल बन रही है',
    entries: {
      title: 'सारी एंट्री',
      body: 'हर ऑर्डर, दिए हुए आटे, जमा और खर्च की एक-एक लाइन। कॉलम का जोड़ रिपोर्ट से मेल खाता है।',
      share: 'फ़ाइल भेजें',
    },
    balances: {
      title: 'ग्राहकों का बाकी',
      body: '{{date}} को किस पर कितना बाकी है, और किसका कितना एडवांस।',
      share: 'बाकी की सूची भेजें',
    },
  },
};
