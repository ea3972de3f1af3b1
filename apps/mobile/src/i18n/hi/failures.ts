import type { failures as english } from '../en/failures';
import type { Translation } from '../Translation';

export const failures: Translation<typeof english> = {
  errors: {
    couldNotOpen: 'यह खुल नहीं सका',
    crashed: 'कुछ गड़बड़ हो गई',
    crashedBody: 'यह स्क्रीन नहीं खुल सकी। आपने जो सेव किया था, सब सुरक्षित है।',
    notDone: 'यह नहीं हो सका',
    newerBooks: 'यह बहीखाता ऐप के नए वर्ज़न में सेव हुआ है। इसे खोलने के लिए ऐप अपडेट करें।',
    diskFull: 'फ़ोन में जगह नहीं बची, इसलिए यह सेव नहीं हुआ। कुछ जगह खाली करके फिर कोशिश करें।',
    unexpected: 'कुछ गड़बड़ हो गई। कुछ भी बदला नहीं है। फिर कोशिश करें। ({{detail}})',
  },
};
