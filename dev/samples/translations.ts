import type { LanguageCode } from '../../src/domain/languages';

/** Model-written translations of the sample documents, keyed by plain source text. */
export const sampleTranslations: Record<string, Partial<Record<LanguageCode, string>>> = {
  'Residential Lease': { es: 'Contrato de alquiler de vivienda', ar: 'عقد إيجار سكني' },
  'The landlord lets the flat at 14 Harbour Road to the tenant for 12 months on the terms set out below.':
    {
      es: 'El propietario alquila al inquilino el piso de 14 Harbour Road durante 12 meses, en las condiciones siguientes.',
      ar: 'يؤجر المالك الشقة الواقعة في 14 Harbour Road إلى المستأجر لمدة 12 شهرًا وفق الشروط الواردة أدناه.',
    },
  Item: { es: 'Concepto', ar: 'البند' },
  Due: { es: 'Vencimiento', ar: 'الاستحقاق' },
  Amount: { es: 'Importe', ar: 'المبلغ' },
  Rent: { es: 'Alquiler', ar: 'الإيجار' },
  Monthly: { es: 'Mensual', ar: 'شهريًا' },
  Deposit: { es: 'Fianza', ar: 'التأمين' },
  'On signing': { es: 'A la firma', ar: 'عند التوقيع' },
  Services: { es: 'Servicios', ar: 'الخدمات' },
  Payment: { es: 'Pago', ar: 'الدفع' },
  'The first payment is due on 12/03/2024. Late payments bear interest of 1.5% a month.': {
    es: 'El primer pago vence el 12/03/2024. Los pagos atrasados devengan un interés del 1.5% mensual.',
    ar: 'تُستحق الدفعة الأولى في 12/03/2024. وتُفرض على الدفعات المتأخرة فائدة بنسبة 1.5% شهريًا.',
  },
  Notice: { es: 'Preaviso', ar: 'الإشعار' },
  'Either party may end this lease with 60 days of written notice. The deposit is returned within 30 days.':
    {
      es: 'Cualquiera de las partes puede poner fin al contrato con 60 días de preaviso por escrito. La fianza se devuelve en 30 días.',
      ar: 'يجوز لأي من الطرفين إنهاء هذا العقد بإشعار كتابي مدته 60 يومًا. ويُعاد التأمين خلال 30 يومًا.',
    },
  Repairs: { es: 'Reparaciones', ar: 'الإصلاحات' },
  'The landlord maintains the roof, the heating and the water supply. Urgent faults are repaired within 48 hours.':
    {
      es: 'El propietario mantiene el tejado, la calefacción y el suministro de agua. Las averías urgentes se reparan en 48 horas.',
      ar: 'يتولى المالك صيانة السقف والتدفئة وإمدادات المياه. وتُصلَح الأعطال العاجلة خلال 48 ساعة.',
    },
  'Use of the flat': { es: 'Uso del piso', ar: 'استخدام الشقة' },
  'The flat is a private home for up to 4 people. Subletting needs the written consent of the landlord.':
    {
      es: 'El piso es una vivienda privada para un máximo de 4 personas. Subarrendar requiere el permiso escrito del propietario.',
      ar: 'الشقة مسكن خاص لما لا يزيد على 4 أشخاص. ويتطلب التأجير من الباطن موافقة كتابية من المالك.',
    },
  Access: { es: 'Acceso', ar: 'الدخول' },
  'The landlord may visit on working days after giving 24 hours of notice.': {
    es: 'El propietario puede visitar el piso en días laborables si avisa con 24 horas de antelación.',
    ar: 'يجوز للمالك الزيارة في أيام العمل بعد إشعار مدته 24 ساعة.',
  },
  'Moving out': { es: 'Salida del piso', ar: 'إخلاء الشقة' },
  'The tenant returns all 3 keys and leaves the flat clean. The meters are read on the last day.': {
    es: 'El inquilino devuelve las 3 llaves y deja el piso limpio. Los contadores se leen el último día.',
    ar: 'يعيد المستأجر المفاتيح كلها وعددها 3 ويترك الشقة نظيفة. وتُقرأ العدادات في اليوم الأخير.',
  },
  Agreement: { es: 'Conformidad', ar: 'الموافقة' },
  'Please sign both copies and return one to our office by 28/03/2024.': {
    es: 'Firme las dos copias y devuelva una a nuestra oficina a más tardar el 28/03/2024.',
    ar: 'يُرجى توقيع النسختين وإعادة إحداهما إلى مكتبنا في موعد أقصاه 28/03/2024.',
  },
  'Yours faithfully,': { es: 'Atentamente,', ar: 'مع خالص التحية،' },
  'The Lettings Office': { es: 'La oficina de alquileres', ar: 'مكتب التأجير' },
  'Home Insurance Renewal': { es: 'Renovación del seguro de hogar', ar: 'تجديد تأمين المنزل' },
  'Your home insurance is due for renewal. This notice shows what the policy covers for the next 12 months, what it costs and what you need to do. Please read it carefully and keep it with your policy documents.':
    {
      es: 'Su seguro de hogar está a punto de renovarse. Este aviso indica qué cubre la póliza durante los próximos 12 meses, cuánto cuesta y qué debe hacer. Léalo con atención y guárdelo con los documentos de su póliza.',
      ar: 'حان موعد تجديد تأمين منزلك. يوضح هذا الإشعار ما تغطيه الوثيقة لمدة 12 شهرًا قادمة، وتكلفتها، وما عليك فعله. يُرجى قراءته بعناية والاحتفاظ به مع مستندات الوثيقة.',
    },
  Cover: { es: 'Cobertura', ar: 'التغطية' },
  Limit: { es: 'Límite', ar: 'الحد الأقصى' },
  'Yearly premium': { es: 'Prima anual', ar: 'القسط السنوي' },
  Buildings: { es: 'Edificio', ar: 'المباني' },
  Contents: { es: 'Contenido', ar: 'المحتويات' },
  'Personal liability': { es: 'Responsabilidad civil', ar: 'المسؤولية الشخصية' },
  Total: { es: 'Total', ar: 'الإجمالي' },
  'When to pay': { es: 'Cuándo pagar', ar: 'موعد الدفع' },
  'The premium of 342.40 is due on 12/03/2024. If you pay by direct debit, we will collect it from the same account as last year, and you do not need to do anything. You can also pay in 4 equal instalments at no extra cost.':
    {
      es: 'La prima de 342.40 vence el 12/03/2024. Si paga por domiciliación, la cobraremos en la misma cuenta que el año pasado y no tendrá que hacer nada. También puede pagar en 4 plazos iguales sin coste adicional.',
      ar: 'يُستحق القسط البالغ 342.40 في 12/03/2024. إذا كنت تدفع بالخصم المباشر، فسنحصّله من الحساب نفسه كما في العام الماضي، ولا يلزمك أي إجراء. ويمكنك أيضًا الدفع على 4 دفعات متساوية دون تكلفة إضافية.',
    },
  'What has changed': { es: 'Qué ha cambiado', ar: 'ما الذي تغيّر' },
  'Damage from storms and floods is now covered in full, including sheds, fences and garden furniture. The excess for water damage rises from 150 to 200. Because you made no claim last year, your discount grows to 15%.':
    {
      es: 'Los daños por tormentas e inundaciones quedan ahora cubiertos por completo, incluidos cobertizos, vallas y muebles de jardín. La franquicia por daños de agua sube de 150 a 200. Como no declaró siniestros el año pasado, su descuento aumenta al 15%.',
      ar: 'أصبحت أضرار العواصف والفيضانات مغطاة بالكامل، بما في ذلك السقائف والأسوار وأثاث الحديقة. ويرتفع مبلغ التحمل لأضرار المياه من 150 إلى 200. ولأنك لم تقدم أي مطالبة في العام الماضي، يزيد خصمك إلى 15%.',
    },
  'Check your details': { es: 'Compruebe sus datos', ar: 'تحقق من بياناتك' },
  'Tell us if you have extended your home, started to work from it or bought any single item worth more than 2,000. If the details that we hold are wrong, we may not be able to pay a claim in full.':
    {
      es: 'Avísenos si ha ampliado su vivienda, ha empezado a trabajar en ella o ha comprado algún objeto de más de 2,000. Si los datos que tenemos son incorrectos, es posible que no podamos pagar un siniestro en su totalidad.',
      ar: 'أبلغنا إذا وسّعت منزلك أو بدأت العمل منه أو اشتريت غرضًا تزيد قيمته على 2,000. فإذا كانت البيانات التي لدينا غير صحيحة، فقد لا نتمكن من دفع المطالبة كاملة.',
    },
  'How to make a claim': { es: 'Cómo declarar un siniestro', ar: 'كيفية تقديم مطالبة' },
  'Report any loss or damage within 30 days. Take photos before you clear up, and keep the receipts for emergency repairs. If something was stolen, tell the police first and send us the reference number that they give you. Most claims are settled within 10 working days.':
    {
      es: 'Comunique cualquier pérdida o daño en un plazo de 30 días. Haga fotos antes de limpiar y guarde los recibos de las reparaciones urgentes. En caso de robo, avise primero a la policía y envíenos el número de referencia que le den. La mayoría de los siniestros se resuelven en 10 días laborables.',
      ar: 'أبلغ عن أي خسارة أو ضرر خلال 30 يومًا. التقط صورًا قبل التنظيف، واحتفظ بإيصالات الإصلاحات الطارئة. وفي حالة السرقة، أبلغ الشرطة أولًا وأرسل إلينا الرقم المرجعي الذي تحصل عليه. تُسوّى معظم المطالبات خلال 10 أيام عمل.',
    },
  'What is not covered': { es: 'Qué no está cubierto', ar: 'ما لا يشمله التأمين' },
  'The policy does not cover wear and tear, damage caused by pets, or faults that existed before it began. Cover for theft and leaking pipes stops when your home has been empty for more than 60 days in a row, unless you have told us in advance.':
    {
      es: 'La póliza no cubre el desgaste, los daños causados por mascotas ni los defectos anteriores a su inicio. La cobertura de robo y fugas cesa cuando la vivienda lleva vacía más de 60 días seguidos, salvo que nos haya avisado antes.',
      ar: 'لا تغطي الوثيقة الاستهلاك العادي، أو الأضرار التي تسببها الحيوانات الأليفة، أو العيوب السابقة لسريانها. وتتوقف تغطية السرقة وتسرب الأنابيب إذا ظل منزلك خاليًا أكثر من 60 يومًا متتاليًا، ما لم تبلغنا مسبقًا.',
    },
  'Your right to cancel': { es: 'Su derecho a cancelar', ar: 'حقك في الإلغاء' },
  'You may cancel within 14 days of the renewal date and receive a full refund, provided that you have made no claim. After that, we refund the unused part of the premium, less a fee of 25.00. Your cover ends on the day that we receive your request.':
    {
      es: 'Puede cancelar en los 14 días siguientes a la renovación y recibir un reembolso completo, siempre que no haya declarado ningún siniestro. Después, devolvemos la parte no consumida de la prima, menos una comisión de 25.00. La cobertura termina el día en que recibimos su solicitud.',
      ar: 'يمكنك الإلغاء خلال 14 يومًا من تاريخ التجديد واسترداد المبلغ كاملًا، بشرط ألا تكون قد قدمت أي مطالبة. وبعد ذلك نرد الجزء غير المستخدم من القسط بعد خصم رسوم قدرها 25.00. وتنتهي تغطيتك يوم استلامنا طلبك.',
    },
  'Help in an emergency': { es: 'Ayuda en caso de urgencia', ar: 'المساعدة في الطوارئ' },
  'Our helpline is open 24 hours a day, every day of the year. If a burst pipe, a broken lock or a failed boiler makes your home unsafe, we send an approved engineer within 4 hours and pay up to 500.00 for the repair. Using this service does not affect your discount.':
    {
      es: 'Nuestra línea de ayuda atiende las 24 horas, todos los días del año. Si una tubería rota, una cerradura dañada o una caldera averiada ponen en riesgo su vivienda, enviamos a un técnico autorizado en 4 horas y pagamos hasta 500.00 por la reparación. Usar este servicio no afecta a su descuento.',
      ar: 'خط المساعدة متاح 24 ساعة طوال أيام السنة. إذا أصبح منزلك غير آمن بسبب أنبوب منفجر أو قفل مكسور أو سخان معطل، فسنرسل فنيًا معتمدًا خلال 4 ساعات وندفع حتى 500.00 للإصلاح. ولا يؤثر استخدام هذه الخدمة في خصمك.',
    },
  'If you are unhappy': { es: 'Si no está conforme', ar: 'إذا لم تكن راضيًا' },
  'Write to our customer care team and quote your policy number. We reply to every complaint within 5 working days. If we cannot agree after 8 weeks, you can ask an independent ombudsman to review the case free of charge.':
    {
      es: 'Escriba a nuestro equipo de atención al cliente e indique su número de póliza. Respondemos a todas las reclamaciones en 5 días laborables. Si no hay acuerdo tras 8 semanas, puede pedir a un mediador independiente que revise el caso de forma gratuita.',
      ar: 'راسل فريق خدمة العملاء واذكر رقم وثيقتك. نرد على كل شكوى خلال 5 أيام عمل. وإذا لم نتوصل إلى اتفاق بعد 8 أسابيع، فيمكنك أن تطلب من وسيط مستقل مراجعة الحالة مجانًا.',
    },
  'Thank you for insuring your home with us.': {
    es: 'Gracias por asegurar su hogar con nosotros.',
    ar: 'شكرًا لتأمين منزلك لدينا.',
  },
  'Office Furniture Quote': {
    es: 'Presupuesto de mobiliario de oficina',
    ar: 'عرض سعر لأثاث مكتبي',
  },
  'Thank you for your enquiry. The prices below include delivery and assembly, and are valid until 30/04/2024.':
    {
      es: 'Gracias por su consulta. Los precios siguientes incluyen la entrega y el montaje, y son válidos hasta el 30/04/2024.',
      ar: 'شكرًا على استفسارك. تشمل الأسعار أدناه التوصيل والتركيب، وهي سارية حتى 30/04/2024.',
    },
  Quantity: { es: 'Cantidad', ar: 'الكمية' },
  'Unit price': { es: 'Precio unitario', ar: 'سعر الوحدة' },
  'Oak desk': { es: 'Escritorio de roble', ar: 'مكتب من خشب البلوط' },
  'Office chair': { es: 'Silla de oficina', ar: 'كرسي مكتب' },
  Bookcase: { es: 'Estantería', ar: 'خزانة كتب' },
  Delivery: { es: 'Entrega', ar: 'التوصيل' },
  'We deliver within 15 working days of your order and take away all packaging.': {
    es: 'Entregamos en los 15 días laborables siguientes al pedido y retiramos todo el embalaje.',
    ar: 'نوصل الطلب خلال 15 يوم عمل من تاريخه ونزيل جميع مواد التغليف.',
  },
  Terms: { es: 'Condiciones', ar: 'الشروط' },
  'The total is 4,113.00, of which 30% is due with the order. Every item has a warranty of 5 years.':
    {
      es: 'El total es de 4,113.00, del que se abona el 30% con el pedido. Todos los artículos tienen 5 años de garantía.',
      ar: 'الإجمالي 4,113.00، يُستحق منه 30% عند الطلب. ولكل قطعة ضمان لمدة 5 سنوات.',
    },
  'Northgate Properties': { es: 'Inmobiliaria Northgate', ar: 'نورثغيت للعقارات' },
  'Harbour Mutual Insurance': { es: 'Seguros Harbour Mutual', ar: 'هاربر للتأمين التعاوني' },
  'Oakline Workshop': { es: 'Taller Oakline', ar: 'ورشة أوكلاين' },
};
