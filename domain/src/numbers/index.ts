export { formatMoney, formatNumber, formatSigned } from './format';
export { decimalAsTyped, parseDecimal } from './parseDecimal';
export { parseMoney, parseMoneyRange } from './parseMoney';
