export const errorsMessages = {
  cancelled: 'تم الإلغاء.',
  unexpected: 'حدث خطأ ما. حاول مرة أخرى.',
  not_found: 'لم يعد هذا العنصر موجودًا. ربما حُذف.',
  storage_full: 'مساحة التخزين في هاتفك ممتلئة، فلم يُحفظ شيء. أفرغ بعض المساحة وحاول مرة أخرى.',
  permission_denied: 'ليس لدى التطبيق إذن بذلك. يمكنك منحه من إعدادات هاتفك.',
  engine_restarted: 'لم تكفِ ذاكرة هاتفك لهذا المستند. أغلق التطبيقات الأخرى وحاول مرة أخرى.',
  engine_timeout: 'استغرق ذلك وقتًا طويلًا. حاول مرة أخرى أو اختر صفحات أقل.',
  unsupported_type:
    'نوع هذا الملف غير مدعوم. استخدم PDF أو Word أو Excel أو PowerPoint أو TXT أو RTF أو HTML أو JPG أو PNG أو HEIC أو TIFF.',
  legacy_office_format:
    'هذه صيغة Office قديمة (DOC أو XLS أو PPT). احفظ الملف بصيغة DOCX أو XLSX أو PPTX ثم استورده مجددًا.',
  encrypted_office_file: 'ملف Office هذا محمي بكلمة مرور. أزِلها في Office ثم استورده مجددًا.',
  unknown_text_encoding: 'تعذّرت قراءة ترميز هذا الملف. احفظه بترميز UTF-8 ثم استورده مجددًا.',
  damaged_file: 'هذا الملف تالف ولا يمكن فتحه. حاول تنزيله أو حفظه مرة أخرى.',
  empty_file: 'هذا الملف فارغ.',
  password_required: 'ملف PDF هذا محمي بكلمة مرور.',
  password_incorrect: 'كلمة المرور غير صحيحة.',
  file_too_large: 'يتجاوز هذا الملف حدّ خطتك البالغ {{limitMegabytes, number}} ميغابايت.',
  merge_too_large:
    'يزيد مجموع حجم هذه المستندات على {{limitMegabytes, number}} ميغابايت. اضغطها أو ادمج عددًا أقل.',
  too_many_pages: 'يزيد هذا المستند على {{limit, number}} صفحة. قسّمه إلى أجزاء أصغر.',
  too_many_pixels: 'تزيد هذه الصورة على {{limitMegapixels, number}} ميغابكسل. استخدم نسخة أصغر.',
  file_too_complex: 'بيانات هذا الملف أكثر من أن تُفتح على هاتف. قسّمه إلى ملفات أصغر.',
  invalid_page_range: 'أدخل صفحات من هذا المستند، مثل ⁦1-3, 5⁩.',
  glossary_too_large:
    'يتسع المسرد لـ {{limit, number}} مصطلح كحد أقصى. وزّع المصطلحات على عدة مسارد.',
  glossary_term_too_long:
    'في الصف {{rowNumber, number}} مصطلح يزيد على {{limit, number}} حرف. اختصره ثم استورد الملف مجددًا.',
  invalid_csv:
    'في الصف {{rowNumber, number}} علامة اقتباس غير مغلقة بشكل صحيح. صحّحها ثم استورد الملف مجددًا.',
  no_glossary_terms:
    'لم يُعثر على مصطلحات. احفظ الجدول بصيغة CSV، بحيث يكون المصطلح في عمود وترجمته في العمود التالي.',
  network_unavailable: 'أنت غير متصل. اتصل بالإنترنت وحاول مرة أخرى.',
  server_unavailable: 'يتعذّر الوصول إلى خدمة الترجمة الآن. حاول بعد قليل.',
  rate_limited: 'الطلبات كثيرة الآن. انتظر قليلًا ثم حاول مرة أخرى.',
  insufficient_balance: 'ليس لديك عمليات كافية لذلك.',
  request_over_cap: 'هذا أكثر مما تسمح به خطتك في طلب واحد. اختر صفحات أقل.',
  cost_changed: 'التكلفة تختلف عن التقدير، فلم يُخصم شيء. راجعها وحاول مرة أخرى.',
  conversion_unavailable: 'التحويل بالتنسيق المطابق غير متاح الآن. لم يُخصم شيء.',
  conversion_failed: 'تعذّر تحويل هذا الملف. لم يُخصم شيء.',
  store_unavailable: 'المتجر غير متاح الآن.',
  purchase_failed: 'لم تكتمل عملية الشراء. لم يُخصم منك شيء.',
};
