import { useTranslation } from "react-i18next";

const formats = new Map<string, Intl.NumberFormat>();

function figureIn(language: string, value: number): string {
  // Whole numbers read the same in every language, and building a format slows start-up.
  if (Number.isInteger(value)) return String(value);
  const format =
    formats.get(language) ?? new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  formats.set(language, format);
  return format.format(value);
}

/** Writes a number with the language's decimal sign and no trailing zero. */
export function useFigure(): (value: number) => string {
  const { language } = useTranslation().i18n;
  return (value) => figureIn(language, value);
}
