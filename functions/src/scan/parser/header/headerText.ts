/** Tells a merchant's name from the other text in a receipt's header. */
import { countLetters } from '../text';

const BUSINESS_WORDS = String.raw`restaurante?s?|restoran|ristorante|trattoria|taqueria|cantina|brasserie|caf[eé]|coffee|grille?|kitchen|bistro|diner|cuisine|pizz(?:a|eria)|burgers?|sushi|seafood|buffet|bakery|brewery|steakhouse|tavern|hotel|market|pharmacy|enterprise|trading|sdn\.? ?bhd|\b(?:bar|bbq|pub|club|deli|house|store|mart|station|s/b)\b|^ร้าน|^ครัว|สาขา`;
export const BUSINESS_WORD = new RegExp(BUSINESS_WORDS, 'i');
/** A line that cannot stand alone, and so ends the name above it: `of Windsor`, `Bar & Grill`. */
export const NAME_CONTINUATION = new RegExp(
  String.raw`^(?:(?:of|and|&) .*|(?:[\s&]*(?:and|co\.|\(\w+\)|${BUSINESS_WORDS}))+\.?)$`,
  'i',
);
/** The text before the name in `Welcome to Noodle Bar`. */
export const GREETING =
  /^.*?(?:welcome ?to|thank(?:s| ?you) ?for ?(?:visiting|choosing|(?:dining|eating|shopping) ?(?:at|with))|ยินดีต้อนรับสู่|ขอบคุณ.*(?:บริการ|อุดหนุน|ที่) )/i;

export const LEGAL_NAME = /\bco\.?,? ?ltd|limited|บริษัท|จ[ำา]กัด|หจก/i;

const DOCUMENT_TITLE =
  /rece?[io]+pt|in[vu][o0]ice|\btax(?!i\b)|\b(?:vat|gst|pos|reg|bill|check|copy)\b(?!'s)|duplicate|reprint|rechnung|beleg|quittung|factur|[ใไ]บ(?:เสร็จ|ก[ำา]กับ|แจ้ง|เรียก|สรุป|สั่ง|ส่ง|รับ)|ภาษี|บิล|ต้นฉบับ|ส[ำา]เนา/i;
const ORDER_DETAIL =
  /\b(?:date|number|dine ?in|take ?(?:out|away)|pick ?up)\b|^(?:store|table|station)|table\W*\d|(?<!b)order|guest(?! ?house)|cashier|server|manager|delivery|shipping|\d:\d\d|\d[-/]\d+[-/]\d|ส[ำา]นักงานใหญ่|โต๊ะ|คิว|พนักงาน|วันที่|เลข|รหัส|รายการ|จัดส่ง|สั่งซื้อ/i;
/** Greetings, advertisements and other sentences. */
const MESSAGE =
  /welcome|wel?kom|willkommen|bienven|benvenut|selamat|information|thank|survey|feedback|%|:$|\byour? |\b(?:our|we|is|was|to(?! go)|buy one|get|win|visit|purchase|code|days)\b|^\(|ขอบคุณ|ต้อนรับ/i;
const INITIALS = /^[A-Z] ?[\d&] ?[A-Z]$/;
const HOUSE_NUMBER = /^\d\d[\d\s,/-]*\p{L}.*[ .,].*\p{L}{2}/u;
const STREET_OR_POSTCODE =
  /\p{L}[,. -]*\d{5}\b|\b(?:street|road|rd|ave|avenue|blvd|hwy|suite|floor|level|units?|lot|jalan|jln|soi)\b|\bno[.: ]+\d|ถนน|(?:ซอย|ชั้น).*\d|แขวง|ตำบล|อำเภอ|ที่อยู่/iu;
/** A branch is often named after its street. It has a label, or follows a Latin name in Thai. */
const BRANCH_NAME = /สาขา|branch|^[^ก-๎]*[a-z]{3} ?[ก-๎]/i;
const CONTACT_DETAIL =
  /\d{5}|\d{3}[-. ]\d{4}|www\.|\.com|@\w+\.|\b(?:tel|phone|fax)\b|โทร/i;

/** A business word makes `88 Grill House` and `Mill Street Cafe` names, but not `88 Market Street`. */
export function isStreetAddress(text: string): boolean {
  const hasAddressForm = BUSINESS_WORD.test(text)
    ? STREET_OR_POSTCODE.test(text) && /\d\d/.test(text)
    : STREET_OR_POSTCODE.test(text) || HOUSE_NUMBER.test(text);
  return (
    hasAddressForm &&
    !DOCUMENT_TITLE.test(text) &&
    !ORDER_DETAIL.test(text) &&
    !BRANCH_NAME.test(text)
  );
}

export function isPlausibleName(name: string): boolean {
  return (
    (countLetters(name) >= 3 || INITIALS.test(name)) &&
    ![DOCUMENT_TITLE, ORDER_DETAIL, MESSAGE, CONTACT_DETAIL].some(pattern =>
      pattern.test(name),
    )
  );
}

export function hasNameMarker(text: string): boolean {
  return BUSINESS_WORD.test(text) || GREETING.test(text);
}
