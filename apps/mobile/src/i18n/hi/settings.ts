import type { settings as english } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof english> = {
  settings: {
    serverBody: 'सर्वर का पता बदल गया हो, तो नया पता यहाँ लिखें। आपका बहीखाता और बिना भेजी एंट्री साथ रहेंगी।',
    joinBody: 'आपका काम किसी और की चक्की पर है, तो उनके कोड से जुड़ें। तब यह खाली बहीखाता बंद हो जाएगा।',
    signOut: 'लॉग आउट करें',
    signOutTitle: 'लॉग आउट करें?',
    signOutBody_zero: 'फिर से लॉग इन करने के लिए इंटरनेट और नया कोड चाहिए होगा।',
    signOutBody_one: '{{count}} एंट्री अभी भेजी नहीं गई। वह इस फ़ोन में रहेगी, और फिर से लॉग इन करने पर चली जाएगी।',
    signOutBody_other: '{{count}} एंट्री अभी भेजी नहीं गईं। वे इस फ़ोन में रहेंगी, और फिर से लॉग इन करने पर चली जाएँगी।',
    signedInAs: '{{server}} पर {{contact}} ({{role}}) का लॉग इन',
    rateHint: 'नए ऑर्डर पर यही रेट लगेगा। पुराने ऑर्डर का रेट नहीं बदलेगा।',
    roundOffLimit: 'स्टाफ़ के लिए छुट्टे की सीमा',
    roundOffLimitHint: 'एक जमा में इतने तक छुट्टे छोड़े या रखे जा सकते हैं। 0 हो, तो यह हक सिर्फ़ मालिक को रहेगा।',
    upiId: 'चक्की की UPI ID (चाहें तो)',
    upiIdHint: 'याद दिलाने वाले मैसेज में ग्राहकों को यही ID जाएगी।',
    notUpiId: 'यह UPI ID नहीं है। इसे अपने UPI ऐप से कॉपी करें। यह 9876543210@ybl या name@okaxis जैसी होती है।',
    yieldHint: 'किसी ऑर्डर का प्रतिशत इससे 5 से ज़्यादा ऊपर-नीचे हो, तो ऐप बता देगा।',
  },
};
