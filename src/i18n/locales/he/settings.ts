export const settingsMessages = {
  free: 'תוכנית חינם',
  pro_monthly: 'תוכנית Pro חודשית',
  pro_yearly: 'תוכנית Pro שנתית',
  balance: 'נותרו {{balance, number}} מתוך {{allowance, number}} פעולות',
  planHistory: 'תוכנית והיסטוריה',
  translation: 'תרגום',
  translateFrom: 'שפת המקור',
  translateTo: 'שפת היעד',
  automatic: 'אוטומטי',
  glossaries: 'מילוני מונחים',
  display: 'תצוגה',
  appearance: 'מראה',
  system: 'מערכת',
  light: 'בהיר',
  dark: 'כהה',
  interfaceLanguage: 'שפת האפליקציה',
  sameAsPhone: 'כמו בטלפון',
  data: 'הנתונים שלכם',
  dataFooter:
    'המסמכים נשמרים רק בטלפון הזה ואינם נכללים בגיבויים שלו. ייצאו את אלה שחשוב לכם לשמור.',
  signatures: 'חתימות שמורות',
  storageUsed: 'אחסון בשימוש',
  deleteAll: 'מחיקת כל הנתונים',
  deleteAllTitle: 'למחוק את כל הנתונים?',
  deleteAllMessage:
    'כל המסמכים, התרגומים, מילוני המונחים והחתימות יימחקו מהטלפון. אי אפשר לבטל זאת. התוכנית והיתרה נשמרות.',
  deleteEverything: 'למחוק הכול',
  allDeleted: 'כל הנתונים נמחקו',
  about: 'אודות',
  privacy: 'פרטיות',
  licenses: 'רישיונות קוד פתוח',
  licensesIntroduction: 'האפליקציה בנויה מרכיבי התוכנה האלה.',
  version: 'Twinleaf {{version}}',
  devicePrivacyTitle: 'מה נשאר בטלפון',
  devicePrivacy:
    'המסמכים, התרגומים והחתימות נשמרים רק באפליקציה הזו. סריקה, זיהוי טקסט, כלי PDF וייצוא פועלים בטלפון ואינם שולחים את התוכן שלכם. זיהוי הטקסט משתמש ב־ML Kit של Google, ששולח ל־Google נתוני שימוש וביצועים, אך לעולם לא את התמונות או הטקסט שלכם.',
  translationPrivacyTitle: 'כשמתרגמים',
  translationPrivacy:
    'הטקסט של העמודים שבחרתם נשלח מוצפן לשרת שלנו ומשם למודל הבינה המלאכותית שמתרגם אותו, עם השפות, המצב, ההנחיות ומילון המונחים. בתרגום מחדש נשלחת גם הפסקה שסביב הבחירה. כתובות דוא״ל, קישורים, מספרי IBAN ומספרי כרטיסים מוסרים קודם. תמונות העמודים אינן נשלחות.',
  cloudOcrPrivacyTitle: 'כשבוחרים זיהוי בענן',
  cloudOcrPrivacy:
    'תמונות העמודים שבחרתם נשלחות מוצפנות לשרת שלנו ומשם למודל הבינה המלאכותית שקורא אותן.',
  conversionPrivacyTitle: 'כשבוחרים PDF בפריסה מדויקת',
  conversionPrivacy:
    'קובץ ה־Word, ה־Excel או ה־PowerPoint כולו נשלח מוצפן לשרת שלנו. הוא מומר שם ונמחק מיד בסיום.',
  retentionPrivacyTitle: 'כמה זמן זה נשמר',
  retentionPrivacy:
    'השרת שלנו מחזיק את מה ששלחתם רק בזמן העיבוד ואינו רושם אותו ביומן. התוצאות ממתינות שם מוצפנות עד שהטלפון שומר אותן, ולכל היותר שעה.',
  accountPrivacyTitle: 'בלי חשבון',
  accountPrivacy:
    'השרת שלנו מכיר את ההתקנה הזו לפי מזהה אקראי. הוא שומר את המינוי ואת מספר הפעולות שנוצלו, ושום דבר מהמסמכים שלכם.',
  notCertifiedTitle: 'התרגומים אינם מאושרים',
  notCertified:
    'הם נעשים בבינה מלאכותית ועלולים לכלול טעויות. בתי משפט ורשויות עשויים לדרוש מתרגם מוסמך.',
};
