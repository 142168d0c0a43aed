import type { LanguageCode } from '../../src/domain/languages';

/** Space-separated words of mixed lengths. None is a number, a month or a unit. */
export const VOCABULARY: Record<LanguageCode, string> = {
  en: 'of to the and with from this each letter client office report service payment request contract delivery agreement signature information',
  es: 'y el la los con para cada según carta fecha envío oficina informe acuerdo servicio solicitud dirección condiciones información también',
  fr: 'à et les des avec pour selon après lettre reçu dossier société accord demande paiement adresse livraison règlement renseignements déjà',
  de: 'zu im und für über nach gemäß Brief Kunde Büro Antrag Bericht Vertrag Zahlung Prüfung Leistung Lieferung Unterschrift Vereinbarung Größe',
  it: 'e il di per con ogni città dopo lettera ufficio società accordo servizio richiesta consegna pagamento contratto indirizzo informazioni più',
  pt: 'e os da com não após cada carta envio acordo serviço pedido relatório endereço entrega condição pagamento assinatura informações também',
  nl: 'en de het van met voor elke brief klant dienst kantoor verslag verzoek betaling levering bedrijf gegevens voorwaarden overeenkomst zijn',
  pl: 'i na się dla oraz przez każdy pismo umowa biuro usługa wniosek płatność dostawa spółka warunki zgodnie załącznik informacje również',
  tr: 've bu ile her için göre yazı ödeme şirket hizmet müşteri başvuru teslimat sözleşme koşullar anlaşma açıklama bilgiler değerlendirme imza',
  vi: 'và về của với cho theo được những thư việc người khách hàng hợp đồng dịch vụ thông điều khoản',
  id: 'di ke dan yang untuk dengan surat setiap kantor laporan layanan alamat kontrak pelanggan ketentuan pembayaran pengiriman perjanjian permohonan ini',
  ru: 'и на для при после счёт письмо клиент отчёт услуга заявка оплата договор условия подпись доставка сведения компания соглашение также',
  uk: 'і на для від після лист клієнт звіт послуга заява оплата договір умови підпис угода компанія відомості постачання інформація також',
  el: 'η με και για από κάθε μετά όροι αίτηση πελάτης γραφείο έκθεση πληρωμή σύμβαση εταιρεία υπηρεσία παράδοση υπογραφή πληροφορίες επίσης',
  ar: 'في من على إلى هذا عقد بعد طلب رسالة مكتب تقرير العميل الخدمة الدفع الشركة الشروط التسليم التوقيع الاتفاقية المعلومات',
  he: 'של עם את כל לפי אחרי מכתב לקוח משרד חוזה בקשה שירות תשלום החברה משלוח חתימה ההסכם התנאים המסמכים הפרטים',
  fa: 'و از به با این برای نامه دفتر شرکت مشتری گزارش خدمات پرداخت تحویل شرایط قرارداد درخواست اطلاعات همچنین پیوست',
  ur: 'کے سے اور میں لیے خط بعد دفتر گاہک کمپنی رپورٹ خدمات معاہدہ شرائط ترسیل دستخط ادائیگی درخواست معلومات تفصیلات',
  hi: 'और के से में लिए पत्र बाद सेवा ग्राहक कंपनी भुगतान आवेदन अनुबंध शर्तें वितरण समझौता जानकारी कार्यालय हस्ताक्षर प्रत्येक',
  th: 'ใน และ ของ กับ ตาม เพื่อ สัญญา ลูกค้า บริษัท บริการ รายงาน จดหมาย ข้อมูล คำร้อง เงื่อนไข ข้อตกลง สำนักงาน การจัดส่ง การชำระเงิน เอกสาร',
  'zh-Hans':
    '的 和 在 为 根据 合同 客户 公司 服务 付款 报告 申请 条款 签名 信息 交货 办公室 协议书 有关规定 文件',
  'zh-Hant':
    '的 和 在 為 根據 合約 客戶 公司 服務 付款 報告 申請 條款 簽名 資訊 交貨 辦公室 協議書 有關規定 檔案',
  ja: 'の と を 契約 会社 報告 申請 条件 署名 情報 納品 書類 お客様 支払い 事務所 について サービス に基づく ください および',
  ko: '및 그 계약 고객 회사 신청 조건 서명 정보 배송 따라 서비스 보고서 사무실 문서를 결제는 관련된 합의서에 제공합니다 위하여',
};
