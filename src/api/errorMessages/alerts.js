export const alertErrorMessages = {
  statement_ambiguous_columns:
    'We can’t tell which column is which. Add a first row that names them, like Date, Description, Amount.',
  statement_ambiguous_dates:
    'Some dates have the day first and others the month, so we can’t be sure of them. Download the statement again.',
  statement_ambiguous_signs:
    'We can’t tell money in from money out. How does this file show your spending?',
  statement_empty:
    'There are no completed transactions in that file. Try a longer date range.',
  statement_invalid_amount:
    'We can’t read one of the amounts. Correct it, or download the statement again.',
  statement_invalid_date:
    'We can’t read one of the dates. Correct it, or download the statement again.',
  statement_malformed_row:
    'A row is cut short or has too many columns. Download the statement again.',
  statement_not_csv:
    'That isn’t a CSV statement with dates, descriptions and amounts. Choose CSV when you download it from your bank.',
  statement_not_gbp:
    'That statement isn’t in pounds. We can only check sterling accounts.',
  statement_too_long:
    'That statement has over 50,000 rows. Download a shorter date range.',
};
