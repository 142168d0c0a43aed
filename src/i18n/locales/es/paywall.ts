export const paywallMessages = {
  title: 'Twinleaf Pro',
  subtitle: 'Contratos enteros, con el mismo diseño',
  benefitOperations: '{{allowance, number}} operaciones cada mes',
  benefitRequests: 'Hasta {{maxOpsPerRequest, number}} operaciones por solicitud',
  benefitFiles: 'Archivos de hasta {{maxFileMegabytes, number}} MB',
  name_pro_monthly: 'Mensual',
  name_pro_yearly: 'Anual',
  terms_pro_monthly: 'al mes',
  terms_pro_yearly: 'al año\nCon {{allowance, number}} cada mes',
  saving: 'Ahorra un {{percent, number}} %',
  continue_pro_monthly: 'Continuar con el plan mensual',
  continue_pro_yearly: 'Continuar con el plan anual',
  restore: 'Restaurar compras',
  renewalTerms:
    'Se renueva hasta que lo canceles en tu cuenta de la tienda. Las operaciones no usadas no se acumulan.',
  loading: 'Cargando precios',
  unavailableMessage:
    'Mientras tanto, escanear, reconocer texto y las herramientas de PDF siguen siendo gratis.',
  cancelled: 'Compra cancelada. No se te ha cobrado.',
  nothingToRestore: 'Esta cuenta de la tienda no tiene una suscripción activa a Twinleaf Pro.',
  pendingTitle: 'Tu compra está guardada',
  pendingMessage:
    'Aún no se ha podido confirmar. Pro se activará solo en cuanto haya conexión con el servicio.',
  subscribedTitle: 'Ya tienes Twinleaf Pro',
  subscribedMessage: 'Saldo de este mes: {{balance, number}} de {{allowance, number}} operaciones.',
};
