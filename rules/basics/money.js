// Money is whole pence. Products go through BigInt, so no amount meets binary floating point.

/** a × b ÷ divisor for whole numbers, with halves rounded away from zero. */
export const scale = (a, b, divisor) => {
  const product = BigInt(a) * BigInt(b);
  const size = product < 0 ? -product : product;
  const rounded = (size * BigInt(2) + BigInt(divisor)) / (BigInt(divisor) * BigInt(2));
  return Number(product < 0 ? -rounded : rounded);
};

/** 125050 as "1250.50". */
export const twoPlaces = (hundredths) => {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

export const decimalHours = (minutes) => twoPlaces(scale(minutes, 100, 60));

export const pounds = (pence) =>
  `${pence < 0 ? '-' : ''}£${twoPlaces(Math.abs(pence)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
