export const errorsMessages = {
  cancelled: 'Cancelado.',
  unexpected: 'Algo ha salido mal. Inténtalo de nuevo.',
  not_found: 'Este elemento ya no existe. Puede que se haya eliminado.',
  storage_full:
    'El almacenamiento del teléfono está lleno y no se guardó nada. Libera espacio e inténtalo de nuevo.',
  permission_denied:
    'Twinleaf no tiene permiso para esto. Puedes darlo en los ajustes del teléfono.',
  engine_restarted:
    'El teléfono se quedó sin memoria para este documento. Cierra otras apps e inténtalo de nuevo.',
  engine_timeout: 'Ha tardado demasiado. Inténtalo de nuevo o con menos páginas.',
  unsupported_type:
    'Este tipo de archivo no es compatible. Usa PDF, Word, Excel, PowerPoint, TXT, RTF, HTML, JPG, PNG, HEIC o TIFF.',
  legacy_office_format:
    'Es un formato antiguo de Office (.doc, .xls o .ppt). Guárdalo como .docx, .xlsx o .pptx e impórtalo de nuevo.',
  encrypted_office_file:
    'Este archivo de Office tiene contraseña. Quítala en Office e impórtalo de nuevo.',
  unknown_text_encoding:
    'No se puede leer la codificación de este archivo. Guárdalo como UTF-8 e impórtalo de nuevo.',
  damaged_file: 'Este archivo está dañado y no se puede abrir. Descárgalo o guárdalo de nuevo.',
  empty_file: 'Este archivo está vacío.',
  password_required: 'Este PDF tiene contraseña.',
  password_incorrect: 'La contraseña no es correcta.',
  file_too_large: 'Este archivo supera el límite de {{limitMegabytes, number}} MB de tu plan.',
  merge_too_large:
    'Estos documentos suman más de {{limitMegabytes, number}} MB. Comprímelos o une menos.',
  too_many_pages: 'Este documento tiene más de {{limit, number}} páginas. Divídelo en partes.',
  too_many_pixels:
    'Esta imagen supera los {{limitMegapixels, number}} megapíxeles. Usa una copia más pequeña.',
  file_too_complex:
    'Este archivo tiene demasiados datos para abrirlo en un teléfono. Divídelo en archivos más pequeños.',
  invalid_page_range: 'Escribe páginas de este documento, como 1-3, 5.',
  glossary_too_large:
    'Un glosario admite como máximo {{limit, number}} términos. Repártelos en varios glosarios.',
  glossary_term_too_long:
    'La fila {{rowNumber, number}} tiene un término de más de {{limit, number}} caracteres. Acórtalo y vuelve a importar el archivo.',
  invalid_csv:
    'La fila {{rowNumber, number}} tiene unas comillas mal cerradas. Corrígelas y vuelve a importar el archivo.',
  no_glossary_terms:
    'No se encontraron términos. Guarda la hoja como CSV, con el término en una columna y su traducción en la siguiente.',
  network_unavailable: 'No tienes conexión. Conéctate a internet e inténtalo de nuevo.',
  server_unavailable:
    'Ahora no se puede acceder al servicio de traducción. Inténtalo en un momento.',
  rate_limited: 'Hay demasiadas solicitudes. Espera un poco e inténtalo de nuevo.',
  insufficient_balance: 'No te quedan suficientes operaciones para esto.',
  request_over_cap: 'Supera lo que tu plan permite en una solicitud. Elige menos páginas.',
  cost_changed:
    'El coste no coincide con la estimación, así que no se cobró nada. Revísalo e inténtalo de nuevo.',
  conversion_unavailable:
    'La conversión con diseño exacto no está disponible ahora. No se cobró nada.',
  conversion_failed: 'No se pudo convertir este archivo. No se cobró nada.',
  store_unavailable: 'La tienda no está disponible ahora.',
  purchase_failed: 'La compra no se completó. No se te ha cobrado.',
};
