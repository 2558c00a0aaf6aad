const WEIGHTS = [6, 7, 8, 9, 10, 5, 4, 3, 2];

export const tidyUtr = (text) => text.replace(/[\s-]/g, '').replace(/^k|k$/i, '');

export const isUtr = (digits) =>
  /^\d{10}$/.test(digits) &&
  digits[0] === '21987654321'[WEIGHTS.reduce((total, weight, index) => total + weight * digits[index + 1], 0) % 11];
