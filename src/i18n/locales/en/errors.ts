export const errorsMessages = {
  cancelled: 'Cancelled.',
  unexpected: 'Something went wrong. Please try again.',
  not_found: 'This item no longer exists. It may have been deleted.',
  storage_full:
    'Your phone’s storage is full, so nothing was saved. Free up some space and try again.',
  permission_denied:
    'Twinleaf doesn’t have permission for this. You can allow it in your phone’s settings.',
  engine_restarted:
    'Your phone ran out of memory for this document. Close other apps and try again.',
  engine_timeout: 'This took too long. Try again, or try fewer pages.',
  unsupported_type:
    'This type of file isn’t supported. Use PDF, Word, Excel, PowerPoint, TXT, RTF, HTML, JPG, PNG, HEIC or TIFF.',
  legacy_office_format:
    'This is an older Office format (.doc, .xls or .ppt). Save it as .docx, .xlsx or .pptx and import it again.',
  encrypted_office_file:
    'This Office file is protected by a password. Remove the password in Office and import it again.',
  unknown_text_encoding:
    'The text encoding of this file can’t be read. Save it as UTF-8 and import it again.',
  damaged_file: 'This file is damaged and can’t be opened. Try downloading or saving it again.',
  empty_file: 'This file is empty.',
  password_required: 'This PDF is protected by a password.',
  password_incorrect: 'That password is not correct.',
  file_too_large: 'This file is over your plan’s limit of {{limitMegabytes, number}} MB.',
  merge_too_large:
    'These documents add up to more than {{limitMegabytes, number}} MB. Compress them or merge fewer.',
  too_many_pages:
    'This document has more than {{limit, number}} pages. Split it into smaller parts.',
  too_many_pixels:
    'This image is larger than {{limitMegapixels, number}} megapixels. Use a smaller copy.',
  file_too_complex:
    'This file holds too much data to open on a phone. Split it into smaller files.',
  invalid_page_range: 'Enter pages of this document, like 1-3, 5.',
  glossary_too_large:
    'A glossary holds at most {{limit, number}} terms. Split them into several glossaries.',
  glossary_term_too_long:
    'Row {{rowNumber, number}} has a term of more than {{limit, number}} characters. Shorten it and import the file again.',
  invalid_csv:
    'Row {{rowNumber, number}} has a quotation mark that isn’t closed properly. Fix it and import the file again.',
  no_glossary_terms:
    'No terms were found. Save the sheet as CSV, with the term in one column and its translation in the next.',
  network_unavailable: 'You’re offline. Connect to the internet and try again.',
  server_unavailable:
    'The translation service can’t be reached right now. Please try again in a moment.',
  rate_limited: 'Too many requests right now. Please wait a little and try again.',
  insufficient_balance: 'You don’t have enough operations left for this.',
  request_over_cap: 'This is more than your plan allows in one request. Choose fewer pages.',
  cost_changed:
    'The cost is different from the estimate, so nothing was charged. Check it and try again.',
  conversion_unavailable: 'Exact-layout conversion isn’t available right now. Nothing was charged.',
  conversion_failed: 'This file couldn’t be converted. Nothing was charged.',
  store_unavailable: 'The store isn’t available right now.',
  purchase_failed: 'The purchase didn’t go through. You were not charged.',
};
