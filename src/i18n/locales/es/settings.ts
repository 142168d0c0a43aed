export const settingsMessages = {
  free: 'Plan gratuito',
  pro_monthly: 'Pro · Mensual',
  pro_yearly: 'Pro · Anual',
  balance: 'Quedan {{balance, number}} de {{allowance, number}} operaciones',
  planHistory: 'Plan e historial',
  translation: 'Traducción',
  translateFrom: 'Traducir de',
  translateTo: 'Traducir a',
  automatic: 'Automático',
  glossaries: 'Glosarios',
  display: 'Pantalla',
  appearance: 'Apariencia',
  system: 'Sistema',
  light: 'Claro',
  dark: 'Oscuro',
  interfaceLanguage: 'Idioma de la app',
  sameAsPhone: 'El del teléfono',
  data: 'Tus datos',
  dataFooter:
    'Los documentos solo se guardan en este teléfono y no entran en sus copias de seguridad. Exporta los que quieras conservar.',
  signatures: 'Firmas guardadas',
  storageUsed: 'Espacio usado',
  deleteAll: 'Eliminar todos los datos',
  deleteAllTitle: '¿Eliminar todos los datos?',
  deleteAllMessage:
    'Se borrarán de este teléfono todos los documentos, traducciones, glosarios y firmas. No se puede deshacer. Tu plan y tu saldo se conservan.',
  deleteEverything: 'Eliminar todo',
  allDeleted: 'Se eliminaron todos los datos',
  about: 'Información',
  privacy: 'Privacidad',
  licenses: 'Licencias de código abierto',
  licensesIntroduction: 'Twinleaf está hecho con este software.',
  version: 'Twinleaf {{version}}',
  devicePrivacyTitle: 'Lo que se queda en tu teléfono',
  devicePrivacy:
    'Tus documentos, sus traducciones y tus firmas solo se guardan en esta app. El escaneo, el reconocimiento de texto, las herramientas de PDF y la exportación funcionan en tu teléfono y no envían tu contenido. El reconocimiento de texto usa ML Kit de Google, que envía a Google datos de uso y rendimiento, nunca tus imágenes ni tu texto.',
  translationPrivacyTitle: 'Cuando traduces',
  translationPrivacy:
    'El texto de las páginas que elijas se envía cifrado a nuestro servidor y al modelo de IA que lo traduce, junto con los idiomas, el modo, las instrucciones y el glosario. Al retraducir se envía también el párrafo de la selección. Antes se quitan los correos, enlaces, IBAN y números de tarjeta. No se envían imágenes de las páginas.',
  cloudOcrPrivacyTitle: 'Cuando eliges el reconocimiento en la nube',
  cloudOcrPrivacy:
    'Las imágenes de las páginas que elijas se envían cifradas a nuestro servidor y al modelo de IA que las lee.',
  conversionPrivacyTitle: 'Cuando eliges un PDF con diseño exacto',
  conversionPrivacy:
    'El archivo completo de Word, Excel o PowerPoint se envía cifrado a nuestro servidor. Allí se convierte y se borra en cuanto termina.',
  retentionPrivacyTitle: 'Cuánto tiempo se conserva',
  retentionPrivacy:
    'Nuestro servidor solo conserva lo que envías mientras lo procesa y nunca lo registra. Los resultados esperan allí, cifrados, hasta que tu teléfono los guarda, y una hora como máximo.',
  accountPrivacyTitle: 'Sin cuenta',
  accountPrivacy:
    'Nuestro servidor conoce esta instalación por un identificador aleatorio. Guarda tu suscripción y el recuento de operaciones, y nada de tus documentos.',
  notCertifiedTitle: 'Las traducciones no son juradas',
  notCertified:
    'Las hace una IA y pueden tener errores. Los tribunales y las administraciones pueden exigir un traductor jurado.',
};
