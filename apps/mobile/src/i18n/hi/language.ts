import type { language as english } from '../en/language';
import type { Translation } from '../Translation';

export const language: Translation<typeof english> = {
  language: { ownName: 'हिन्दी', title: 'भाषा', phones: 'फ़ोन की भाषा' },
  calendar: {
    months: 'जनवरी, फ़रवरी, मार्च, अप्रैल, मई, जून, जुलाई, अगस्त, सितंबर, अक्टूबर, नवंबर, दिसंबर',
    monthsShort: 'जनवरी, फ़रवरी, मार्च, अप्रैल, मई, जून, जुलाई, अगस्त, सितंबर, अक्टूबर, नवंबर, दिसंबर',
    weekdaysShort: 'रवि, सोम, मंगल, बुध, गुरु, शुक्र, शनि',
    partsOfDay: { smallHours: 'रात', morning: 'सुबह', afternoon: 'दोपहर', evening: 'शाम', night: 'रात' },
  },
};
