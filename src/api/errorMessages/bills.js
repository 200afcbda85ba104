export const billErrorMessages = {
  bill_details_not_found:
    'We found no price or account number in it. Is it the right page?',
  bill_reading_timeout:
    'That took too long to read. Try just the first page, or a PDF.',
  bill_unreadable:
    'We couldn’t make out the words. Try a sharper photo, flat and in good light.',
  file_corrupt: 'That file is damaged. Try downloading or saving it again.',
  file_empty: 'That file is empty. Try downloading or saving it again.',
  file_inaccessible:
    'We couldn’t open that file. Save it to your phone, then choose it again.',
  file_locked:
    'That PDF is locked with a password. Send an unlocked copy or a screenshot.',
  file_too_complex:
    'That file is too complex for us to open. Try a screenshot or a photo of it.',
  file_type_unsupported: 'That file isn’t a PDF, JPEG or PNG.',
  image_too_large:
    'That picture is over 64 megapixels. Please choose a smaller one.',
  too_many_pages:
    'That PDF has more than 30 pages. Send just the ones that matter.',
};
