// Constructing a formatter is slow on Hermes, and lists format values per row.

function cacheFormats<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (locale: string, options: Options): Format => {
    const key = JSON.stringify([locale, options]);
    const format = formats.get(key) ?? createFormat(locale, options);
    formats.set(key, format);
    return format;
  };
}

export const getNumberFormat = cacheFormats(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);

const getZonedDateTimeFormat = cacheFormats(
  (
    locale,
    {options}: {options: Intl.DateTimeFormatOptions; utcOffset: number},
  ) => new Intl.DateTimeFormat(locale, options),
);

/** A formatter keeps the time zone of its construction, so the device's UTC offset is part of the cache key. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
) {
  return getZonedDateTimeFormat(locale, {
    options,
    utcOffset: new Date().getTimezoneOffset(),
  });
}
