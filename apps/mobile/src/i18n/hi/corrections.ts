import type { corrections as english } from '../en/corrections';
import type { Translation } from '../Translation';

export const corrections: Translation<typeof english> = {
  history: {
    title: 'बदलाव',
    changed: 'बदली गई',
    line: '{{field}}: {{before}} → {{after}}',
    none: 'कुछ नहीं',
    deleted: 'मिटाई गई',
    broughtBack: 'वापस लाई गई',
    cancelled: 'रद्द किया',
    uncancelled: 'रद्द करना वापस लिया',
    movedOrder: 'दूसरे ऑर्डर में डाली गई',
    groundOn: 'पिसने की तारीख',
    kind: 'किस तरह की',
  },
  toCheck: {
    banner_one: '{{count}} बात जाँचनी है',
    banner_other: '{{count}} बातें जाँचनी हैं',
    onOrder: 'यह ऑर्डर आपको जाँचना है।',
    none: 'जाँचने को कुछ नहीं',
    noneBody: 'जिस एंट्री में गलती का शक होगा, वह यहाँ दिखेगी।',
    open: 'खोलें',
    leave: 'ऐसे ही रहने दें',
    someone: 'पुराने स्टाफ़',
    offRate: {
      says: '{{member}} ने {{customer}} के {{wheat}} गेहूँ की पिसाई {{rate}} के रेट से लगाई, जबकि चक्की का रेट {{millRate}} था।',
      mend: '{{millRate}} लगाएँ',
      stand: '{{rate}} ही रखें',
    },
    flourAboveWheat: '{{customer}} के ऑर्डर में गेहूँ सिर्फ़ {{wheat}} है, पर आटा {{flour}} लिखा है।',
    deliveredAboveFlour: '{{customer}} को {{delivered}} आटा दिया गया, पर ऑर्डर में लिखा है कि {{flour}} निकला था।',
    deliveredTwice:
      '{{customer}} को कुल {{delivered}} आटा दिया लिखा है, पर निकला सिर्फ़ {{flour}} था। शायद एक ही एंट्री दो फ़ोनों से हो गई।',
    sameFlour: 'एक ही दिन दो लोगों ने लिखा कि {{customer}} को {{weight}} आटा दिया। शायद यह एक ही आटा है।',
    deleteLast: 'आखिरी {{weight}} मिटाएँ',
    paidTwice: 'दोनों बार पैसे भी जमा लिखे गए हैं।',
    deleteLastAndPayment: 'आखिरी {{weight}} और उसके {{amount}} मिटाएँ',
    deleteFlourOnly: 'सिर्फ़ आटा मिटाएँ',
    bothRight: 'दोनों सही हैं',
    cancellationOutranked:
      '{{customer}} का {{wheat}} का ऑर्डर तब रद्द हुआ जब दूसरे फ़ोन पर उसका काम चल रहा था। ऑर्डर बना हुआ है, और उसकी पिसाई {{charge}} है।',
    deletionOutranked:
      '{{customer}} का {{wheat}} का ऑर्डर तब मिटाया गया जब दूसरे फ़ोन पर उसका काम चल रहा था। ऑर्डर बना हुआ है, और उसकी पिसाई {{charge}} है।',
    keepOrder: 'ऑर्डर रहने दें',
    stepsOutOfOrder:
      '{{customer}} के {{wheat}} के ऑर्डर की तारीखें आगे-पीछे हैं। पहले गेहूँ आता है, फिर पिसता है, फिर आटा दिया जाता है।',
    movedPayment: {
      says: '{{customer}} ने जिस ऑर्डर के {{amount}} दिए, वह अब {{other}} का है।',
      mend: 'जमा भी नए खाते में डालें',
    },
    paidForDeleted: {
      says: '{{member}} ने {{customer}} से जिस ऑर्डर के {{amount}} लिए, वह मिटाया जा चुका है।',
      mend: 'ऑर्डर वापस लाएँ',
    },
    writeOff: {
      says: 'आपने {{customer}} के जो {{amount}} माफ़ किए थे, वे बाद में जमा हो गए या अब बनते ही नहीं। वे उनके एडवांस में गिने जा रहे हैं।',
      mend: '{{amount}} की माफ़ी वापस लें',
    },
    writeBack: { says: '{{customer}} की एक जमा बदली गई है, इसलिए माफ़ की हुई रकम अब मेल नहीं खाती।', mend: 'ठीक करें' },
    refused: { says: '{{member}} ने यह बदलाव करना चाहा, पर इसका हक सिर्फ़ आपको है।', mend: 'यह बदलाव करें' },
    date: {
      says: '{{member}} ने जिस फ़ोन पर यह एंट्री की, उसकी घड़ी गलत थी। एंट्री {{date}} में चढ़ी है, और यह तारीख गलत हो सकती है।',
      change: 'तारीख बदलें',
      stand: 'तारीख सही है',
    },
  },
};
