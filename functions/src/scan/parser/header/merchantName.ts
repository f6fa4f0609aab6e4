/** Reduces a line of the header to the name that customers know. */
import { MAX_MERCHANT_LENGTH } from '../../../../../src/domain/limits';
import { cleanName, countLetters, foldText } from '../text';
import {
  BUSINESS_WORD,
  GREETING,
  isPlausibleName,
  NAME_CONTINUATION,
} from './headerText';

/** The malls, streets and stations after which Thai chains name their branches. */
const BRANCH_LOCATION =
  /(?<!\b(?:of|the|grand)) (?:(?:central|siam|terminal|rama|mega|bts|mrt) ?\w|the mall|sukhumvit|silom|sathorn|ratchada|ladprao|bangna|เซ็นทรัล|สยาม|เดอะมอลล์|สุขุมวิท|พระราม|ปตท).*/i;

/** What surrounds a trading name. Each is removed, in this order. */
const NAME_AFFIXES = [
  GREETING,
  // A phone number or a tax id on the same line.
  /(?<=.{3})(?:\b(?:tel|phone|ph|tax ?id)\b|โทร|\(?\d{3}\)?[-. ]+\d{3}[-.]\d{4}).*/i,
  // A line that only names a branch, or the branch after a two-word name.
  /^สาขา[ :]*[ก-๎].*|(?<=^\S+ \S+) .+ branch$/i,
  // A leading or trailing legal form, or a labelled branch.
  /^(?:สาขา|(?:ชื่อ)?[บม]ริ.ั[ทต]|บ[จม][กจ]\.|หจก\.?|ห้างหุ้นส่วนจ[ำา]กัด)/,
  /(?<=.{3})(?:สาขา|จ[ำา]กัด|\((?:thai|ประเ..ไทย|branch|head ?office|ส[ำา]นักงาน)|\bco\.?,? ?ltd|\b(?:public )?company limited).*/i,
  // A final remark in parentheses, then a store number.
  /(?<=.{3})\([^)]*\)?$/,
  /(?:(?:restaurant|store) ?)?# ?\d[\d-]*$|(?<=\p{L}) \d{3,}$/iu,
  // A branch after a dash or an at sign, or in Thai after a Latin name.
  /(?<=\w \w{3,}) ?- ?\p{L}{4,} \p{L}.*|(?<=\p{L}.) (?:- |@ ?)\p{L}.*/u,
  /(?<=[A-Za-z]{3}) ?[ก-๎].*/,
  BRANCH_LOCATION,
  // The operating company before a comma: `Siam Retail, Quick Mart`.
  /^[A-Z][A-Z\d ]{1,11}, ?(?!INC|LLC|LTD)(?=.*[a-z]{4})/,
];
/** Shorter words, such as `The` and `New`, start unrelated names. */
const MIN_BRAND_LENGTH = 4;

/** Returns the trading name in a line, without its branch, store number or legal form. */
export function extractTradingName(text: string): string {
  // Widely spaced words are one name, but a date or an order number beside it is not.
  const [firstCell = text, ...otherCells] = text
    .split('\t')
    .filter(cell => countLetters(cell) >= 3);
  const words = [
    firstCell,
    ...otherCells.filter(
      cell => /^[\p{L}' ]{4}[^:]*$/u.test(cell) && isPlausibleName(cell),
    ),
  ];
  const name = NAME_AFFIXES.reduce(
    (rest, affix) => rest.replace(affix, '').trim(),
    words.join(' '),
  );
  return cleanName(name.replace(/'? s\b/, `'s`), MAX_MERCHANT_LENGTH);
}

/** Removes a branch that `address` repeats: `Blue Heron Dover` at `1 Mill Lane, Dover`. */
export function removeLocality(name: string, address: string): string {
  const words = name.split(' ');
  const localityIndex = words.findIndex(
    (word, index) =>
      index >= 2 &&
      countLetters(word) >= 4 &&
      foldText(address).includes(foldText(word)),
  );
  return localityIndex < 0 ? name : removeBranch(words, localityIndex);
}

/** Keeps the words that also start one of `brands`: `Heron Riverside` beside `heron.com` is `Heron`. */
export function trimToBrand(name: string, brands: string[]): string {
  const words = name.split(' ');
  const foldedBrands = brands.map(foldText);
  const lastIndex = words.findLastIndex((_, index) => {
    const prefix = foldText(words.slice(0, index + 1).join(''));
    return (
      prefix.length >= MIN_BRAND_LENGTH &&
      foldedBrands.some(brand => brand.startsWith(prefix))
    );
  });
  // A brand that also has the last word is the same name, spelled differently.
  const isSameName = foldedBrands.some(brand =>
    brand.endsWith(foldText(words[words.length - 1])),
  );
  return lastIndex < 0 || isSameName
    ? name
    : removeBranch(words, lastIndex + 1);
}

/** Drops the words from `branchIndex` on, unless they describe the business or the rest cannot stand alone. */
function removeBranch(words: string[], branchIndex: number): string {
  const name = words.slice(0, branchIndex).join(' ');
  const branch = words.slice(branchIndex).join(' ');
  return BUSINESS_WORD.test(branch) || NAME_CONTINUATION.test(name)
    ? words.join(' ')
    : name;
}
