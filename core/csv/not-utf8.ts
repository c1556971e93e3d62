export const NOT_UTF8 =
  "This file isn't UTF-8 text. Use a CSV file, and from a spreadsheet save it as “CSV UTF-8”.";
