/** Dates are calendar days, as YYYY-MM-DD. */
export interface DateFieldProps {
  label: string;
  value: string | null;
  minDate: string;
  error?: string;
  /** A browser passes null for an incomplete date, and lets the user type one before `minDate`. */
  onChange: (date: string | null) => void;
}
